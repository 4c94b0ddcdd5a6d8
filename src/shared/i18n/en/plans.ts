export const plans = {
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
