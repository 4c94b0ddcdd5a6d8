import type { Appeal } from '../../appeals/appeal';
import { getEnclosures } from '../enclosures';
import { joinLines, joinParagraphs } from './textFormatting';

export const ENCLOSURES_HEADING = 'Enclosures:';

const ENCLOSURE_LIST_PATTERN = new RegExp(`\\n+${ENCLOSURES_HEADING}(?=\\n|$)((?:\\n.+)*)`);

const formatItem = (label: string): string => `- ${label}`;

/** Lists the checked enclosures, then `customLines`. Empty if there is neither. */
export const buildEnclosureList = (appeal: Appeal, customLines: string[] = []): string => {
  const checkedLines = getEnclosures(appeal)
    .filter(({ isChecked }) => isChecked)
    .map(({ label }) => formatItem(label));
  const items = joinLines(...checkedLines, ...customLines);
  return items && joinLines(ENCLOSURES_HEADING, items);
};

/** Updates the list in `body` to match the checklist. All text that the user added is kept. */
export const replaceEnclosureList = (body: string, appeal: Appeal): string => {
  const match = ENCLOSURE_LIST_PATTERN.exec(body);
  if (!match) {
    return joinParagraphs(body, buildEnclosureList(appeal));
  }
  const checklistLines = getEnclosures(appeal).map(({ label }) => formatItem(label));
  const customLines = (match[1] ?? '').split('\n').filter(line => !checklistLines.includes(line));
  return joinParagraphs(
    body.slice(0, match.index),
    buildEnclosureList(appeal, customLines),
    body.slice(match.index + match[0].length),
  );
};
