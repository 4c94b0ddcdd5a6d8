export const reminders = {
  channelName: 'Reminders',
  // A notification can be read on the lock screen, so these name no drug, insurer or follow-up.
  notifications: {
    filingTitle: 'Appeal deadline',
    filingToday: 'Today is the last day to send an appeal.',
    filingBody_one: 'An appeal is due tomorrow.',
    filingBody_other: 'An appeal is due in {{count}} days.',
    followUpTitle: 'Follow-up due today',
    followUpBody: 'Open CoverTrail to see what is next.',
    renewalTitle: 'Time to plan a renewal',
    renewalBody: 'An approval ends in {{count}} days.',
    refillTitle: 'Refill coming up',
    refillBody: 'Your supply runs out in about {{count}} days.',
  },
  denied: {
    title: 'Reminders can’t reach you',
    message: 'Notifications are off for CoverTrail. Your deadlines still show in the app.',
    action: 'Open phone settings',
    openFailed: 'Phone settings did not open. Look for CoverTrail under Notifications there.',
  },
  failed: {
    title: 'Reminders are not up to date',
    message: 'Your records are saved, but this phone could not set their reminders.',
    toast: 'Reminders could not be updated.',
  },
  recordGone: 'That reminder was for something that has been deleted.',
} as const;
