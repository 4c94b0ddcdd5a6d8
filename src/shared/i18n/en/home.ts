export const home = {
  thisMonth: 'This month',
  yearToDate: 'Year to date',
  logPayment: 'Log payment',
  newAppeal: 'New appeal',
  seeAll: 'See all',
  deadlines: {
    title: 'Next deadlines',
    emptyTitle: 'Nothing is due',
    emptyMessage: 'Add a follow-up to get a reminder.',
  },
  appeals: {
    title: 'Open appeals',
    seeAll: 'See all {{openCount, number}} open',
    emptyTitle: 'No open appeals',
    emptyMessage: 'If your plan says no, start here.',
  },
  resume: {
    title: 'Finish your appeal',
    message: 'Your answers so far are saved.',
    messageForDrug: 'Your answers for {{drugName}} are saved.',
  },
  backup: {
    title: 'Time for a backup',
    message: 'This phone holds the only copy of your recent changes.',
    action: 'Back up now',
    dismiss: 'Not now',
  },
  empty: {
    title: 'Let’s get you started',
    message: 'Track what you pay, and keep every appeal deadline in sight.',
    addPrescription: 'Add your first prescription',
    startAppeal: 'I got a denial',
    restore: 'Restore from a backup',
  },
} as const;
