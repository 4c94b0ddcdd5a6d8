import type { Appeal } from '../appeals/appeal';
import { isOutsideReview } from './letterLevel';

type Recipient = { address: string; fax: string };

/** Returns the outside office that was entered for the appeal's level, or blanks. */
export const getOutsideOffice = (appeal: Appeal | undefined): Recipient => {
  const office = appeal?.answers.outsideOffice;
  return office && office.level === appeal.level ? office : { address: '', fax: '' };
};

/** Returns where the letter for the appeal's level goes. An unknown field is blank. */
export const getRecipient = (appeal: Appeal): Recipient =>
  isOutsideReview(appeal.level)
    ? getOutsideOffice(appeal)
    : { address: appeal.planSnapshot.appealsAddress, fax: appeal.planSnapshot.appealsFax };
