export const prescriptions = {
  drugName: {
    label: 'Drug name',
    placeholder: 'Brand or generic name',
    generic: 'Generic name',
    suggestionCount_one: '1 suggestion',
    suggestionCount_other: '{{count}} suggestions',
  },
  strength: {
    label: 'Strength',
    placeholder: 'As on the label, like 5 mg',
    listed: 'Listed strengths',
    injection: 'Injection',
    tablet: 'Tablet',
  },
} as const;
