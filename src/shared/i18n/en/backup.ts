export const backup = {
  title: 'Backup and restore',
  status: {
    never: 'No backup yet',
    lastBackup: 'Last backup {{date}}',
    onlyCopy:
      'Your records stay out of cloud backups. A backup file is how you move them to a new phone.',
    changed: 'You have made changes since then.',
    current: 'Nothing has changed since then.',
  },
  empty: {
    title: 'Moving from another phone?',
    message:
      'In CoverTrail on your old phone, share a backup from Settings. Then choose that file here.',
    action: 'Choose a backup file',
  },
  export: {
    section: 'Back up',
    warning: 'The file is not locked. Anyone who has it can read your health and plan details.',
    saveAs: 'Save a backup',
    shareSheet: 'Share a backup',
    progress: 'Making your backup',
    done: 'Backup made',
    failed: 'The backup could not be made. Please try again.',
    dateNotSaved: 'Your backup was made, but its date could not be saved on this phone.',
    tooLarge:
      'Your records are over the {{maxMegabytes}} MB that a backup can hold. Delete some old appeals and try again.',
  },
  restore: {
    section: 'Restore',
    title: 'Restore from a backup',
    description: 'You’ll see what’s in it first',
    checking: 'Checking the file',
    previewTitle: 'Restore this backup?',
    createdOn: 'Made on {{date}}',
    inBackup: 'Backup',
    onPhone: 'This phone',
    rowCount: '{{rowCount, number}}',
    countSummary: '{{name}}: {{backupCount, number}} in the backup',
    countComparison:
      '{{name}}: {{backupCount, number}} in the backup, {{phoneCount, number}} on this phone',
    replaceWarning: 'This replaces everything on this phone. It cannot be undone.',
    confirm: 'Restore',
    confirmReplace: 'Replace and restore',
    progress: 'Restoring your records',
    done: 'Backup restored',
    pickFailed: 'That file could not be opened. Nothing changed. Please try again.',
    failed: 'The backup could not be restored. Nothing from it was saved. Please try again.',
    cleanupFailed:
      'Backup restored, but some old files or reminders may remain. Restore it once more to remove them.',
  },
  tableNames: {
    prescriptions: 'Prescriptions',
    payments: 'Payments',
    plans: 'Plans',
    appeals: 'Appeals',
    letterVersions: 'Letters',
    followUps: 'Follow-ups',
  },
  rowNames: {
    plans: 'plan',
    prescriptions: 'prescription',
    payments: 'payment',
    appeals: 'appeal',
    statusChanges: 'status change',
    callLogs: 'call',
    followUps: 'follow-up',
    letterVersions: 'letter',
    letterDrafts: 'letter draft',
    wizardDrafts: 'unfinished appeal',
  },
  problemTitle: 'This file can’t be restored',
  problemMessage: '{{cause}} Nothing on this phone changed.',
  problems: {
    tooLarge: 'It is over {{maxMegabytes}} MB, larger than any CoverTrail backup.',
    unreadable: 'It could not be read as text. Choose the backup file just as it was saved.',
    empty: 'It is empty. If it is in cloud storage, download it first.',
    notBackup:
      'It is not a CoverTrail backup, or it was saved again in another format. Look for a name that starts with “CoverTrail-backup”.',
    newerVersion: 'It was made by a newer version of CoverTrail. Update the app and try again.',
    damaged: 'It is damaged or incomplete. Try another copy or an earlier backup.',
    invalidRow: 'It is damaged: {{row}} has a missing or unreadable detail. Try another copy.',
    duplicateRow: 'Its records don’t agree: {{row}} repeats an earlier one. Try another copy.',
    missingParent:
      'Its records don’t agree: {{row}} belongs to something that is not in the file. Try another copy.',
    contradictoryRow:
      'Its records don’t agree: the dates or status of {{row}} conflict. Try another copy.',
  },
} as const;
