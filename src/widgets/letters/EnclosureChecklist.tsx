import Lock from 'lucide-react-native/icons/lock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Enclosure, EnclosureId } from '../../features/letters/enclosures';
import { t } from '../../shared/i18n/translate';
import { radius, spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { IconTile } from '../../shared/ui/IconTile';
import { ListRow } from '../../shared/ui/ListRow';
import { Sheet } from '../../shared/ui/overlay/Sheet';
import { ToggleRow } from '../../shared/ui/ToggleRow';

type EnclosureChecklistProps = { enclosures: Enclosure[]; onToggle: (id: EnclosureId) => void };

/** A row that counts the checked enclosures and opens the checklist in a sheet. */
export const EnclosureChecklist = ({ enclosures, onToggle }: EnclosureChecklistProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <Card hasRows style={styles.card}>
      <ListRow
        title={t('letters.checklist.title')}
        subtitle={t('letters.checklist.summary', {
          count: enclosures.filter(({ isChecked }) => isChecked).length,
        })}
        leading={<IconTile icon={Paperclip} />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('letters.checklist.title')} onClose={closeSheet}>
          <AppText variant="label" color="neutral" style={styles.explanation}>
            {t('letters.checklist.explanation')}
          </AppText>
          <View style={styles.list}>
            {enclosures.map(({ id, label, isChecked, requirement }) =>
              requirement ? (
                <ListRow
                  key={id}
                  title={label}
                  subtitle={requirement}
                  leading={<Icon icon={Lock} color="accent" />}
                />
              ) : (
                <ToggleRow
                  key={id}
                  role="checkbox"
                  label={label}
                  value={isChecked}
                  onChange={() => onToggle(id)}
                />
              ),
            )}
          </View>
          <Button label={t('letters.actions.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radius.tile, paddingVertical: 0 },
  explanation: { paddingHorizontal: spacing.md },
  list: { marginHorizontal: -spacing.xs, marginTop: spacing.sm, marginBottom: spacing.md },
});
