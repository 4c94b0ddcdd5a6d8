export const plans = {
  title: 'Insurance plans',
  add: 'Add a plan',
  none: 'No plan',
  saved: 'Plan saved',
  deleted: 'Plan deleted',
  empty: {
    title: 'No plans yet',
    message:
      'Copy the details from your insurance card once, and they fill in every appeal letter.',
  },
  memberId: 'Member ID {{memberId}}',
  year: {
    loggedSince: 'Logged since {{date}}',
    deductible: 'Deductible',
    oopMax: 'Out-of-pocket maximum',
    scope:
      'This counts only what you logged here. Your plan can tell you what counts toward its limits.',
  },
  editor: {
    newTitle: 'New plan',
    editTitle: 'Edit plan',
    insurer: 'Insurer',
    insurerPlaceholder: 'As on your card',
    insurerRequired: 'Enter the name of your insurer.',
    planType: 'How you get this plan',
    planTypeHint: 'This sets how many days you usually have to appeal.',
    planTypeRequired: 'Choose how you get this plan.',
    cardSection: 'On your card',
    planName: 'Plan name',
    memberId: 'Member ID',
    memberIdHint: 'You will need it for an appeal letter.',
    groupNumber: 'Group number',
    phone: 'Member services phone',
    appealsSection: 'Where appeals go',
    appealsAddress: 'Appeals address',
    appealsAddressHint: 'Usually printed on a denial notice.',
    appealsFax: 'Appeals fax',
    costsSection: 'What you pay',
    planYearStart: 'Plan year start',
    planYearStartHint: 'The day your deductible resets, often January 1.',
    formularyTier: 'Your drug’s tier',
    formularyTierHint: 'Its level on the plan’s drug list (“formulary”), like Tier 3.',
    notes: 'Notes',
  },
  delete: {
    action: 'Delete plan',
    title: 'Delete this plan?',
    message:
      'Your prescriptions and payments stay, with no plan. Appeals keep the plan details they have now.',
  },
  snapshotMessage_one:
    'Your open appeal names {{plan}}. Change it to fix a mistake. Keep it if that is the coverage that was denied.',
  snapshotMessage_other:
    'Your {{count}} open appeals name {{plan}}. Change them to fix a mistake. Keep them if that is the coverage that was denied.',
  windows: {
    title_one: 'Update your appeal deadline?',
    title_other: 'Update your appeal deadlines?',
    message_one:
      'This kind of plan usually allows {{windowDays}} days to appeal. The deadline of your unsent appeal would move from {{oldDeadline}} to {{newDeadline}}. If your notice gives a date, go by that.',
    message_other:
      'This kind of plan usually allows {{windowDays}} days to appeal. The deadlines of {{count}} unsent appeals would change. The earliest would be {{newDeadline}}. If your notice gives a date, go by that.',
    passedDate: '{{date}}, which has passed',
    savePlan: 'Save plan',
    update: 'Update',
    keep_one: 'Save and keep my deadline',
    keep_other: 'Save and keep my deadlines',
    noDefaultTitle_one: 'Check your appeal deadline',
    noDefaultTitle_other: 'Check your appeal deadlines',
    noDefault_one:
      'This kind of plan has no standard time for this appeal, so the deadline of your unsent appeal stays as it is. Compare it with your denial notice.',
    noDefault_other:
      'This kind of plan has no standard time for these appeals, so the deadlines of your {{count}} unsent appeals stay as they are. Compare them with your denial notices.',
  },
  phone: { call: 'Call the plan', note: 'Phone', failed: 'This device could not start the call.' },
  types: {
    employer: {
      name: 'Employer plan',
      label: 'Through a job',
      description: 'Yours or a family member’s employer plan',
    },
    marketplace: {
      name: 'Marketplace plan',
      label: 'I bought it myself',
      description: 'From the Marketplace or straight from an insurer',
    },
    medicare_part_d: {
      name: 'Medicare drug plan',
      label: 'Medicare',
      description: 'Part D, or Medicare Advantage with drug coverage',
    },
    medicaid_managed_care: {
      name: 'Medicaid health plan',
      label: 'Medicaid, through a health plan',
      description: 'Your card names an insurer (“managed care”)',
    },
    medicaid_fee_for_service: {
      name: 'State Medicaid',
      label: 'Medicaid, straight from the state',
      description: 'No insurer on your card (“fee-for-service”)',
    },
    tricare: {
      name: 'TRICARE',
      label: 'TRICARE',
      description: 'For service members, retirees and their families',
    },
    fehb: {
      name: 'Federal employee plan',
      label: 'Through a federal job',
      description: 'Federal Employees Health Benefits (FEHB)',
    },
    other: {
      name: 'Other plan',
      label: 'Something else, or not sure',
      description: 'You can change this later',
    },
  },
} as const;
