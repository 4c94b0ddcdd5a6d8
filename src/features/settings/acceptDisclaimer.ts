import { commitChanges } from '../store/commitChanges';

export const acceptDisclaimer = () =>
  commitChanges((_state, now) => [
    { type: 'settings', settings: { disclaimerAcceptedAt: now.toISOString() } },
  ]);
