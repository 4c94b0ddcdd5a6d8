import { appealDetail } from './appealDetail';
import { appealForms } from './appealForms';

export const appeals = {
  snapshotDialog: {
    title_one: 'Also change this on your appeal?',
    title_other: 'Also change this on your appeals?',
    confirm_one: 'Change both',
    confirm_other: 'Change all',
    keep_one: 'Save and keep my appeal as is',
    keep_other: 'Save and keep my appeals as is',
  },
  statuses: {
    draft: 'Draft',
    ready: 'Ready to send',
    submitted: 'Submitted',
    under_review: 'Under review',
    approved: 'Approved',
    denied: 'Denied',
    escalated: 'Escalated',
    withdrawn: 'Withdrawn',
  },
  reasons: {
    not_medically_necessary: {
      label: 'Not medically necessary',
      term: 'Medical necessity',
      description: 'The plan says you don’t meet its criteria',
    },
    step_therapy: {
      label: 'Try another drug first',
      term: 'Step therapy',
      description: 'Your notice may say “step therapy”',
    },
    not_on_formulary: {
      label: 'Not on the plan’s drug list',
      term: 'Non-formulary',
      description: 'Your notice may say “non-formulary”',
    },
    plan_exclusion: {
      label: 'The plan leaves out this kind of drug',
      term: 'Plan exclusion',
      description: 'Your notice may say “excluded benefit”',
    },
    diagnosis_not_covered: {
      label: 'Not covered for my condition',
      term: 'Diagnosis not covered',
      description: 'Your notice may say “off-label”',
    },
    renewal_criteria: {
      label: 'My renewal was refused',
      term: 'Renewal criteria',
      description: 'Your notice may say “continuation of therapy”',
    },
    lifestyle_program: {
      label: 'Diet or exercise program first',
      term: 'Lifestyle program',
      description: 'Your notice may say “lifestyle modification”',
    },
    quantity_limit: {
      label: 'More than the plan allows',
      term: 'Quantity limit',
      description: 'Your notice may say “quantity limit”',
    },
    missing_info: {
      label: 'Missing information',
      term: 'Incomplete request',
      description: 'The plan needs more records',
    },
    other: {
      label: 'Something else',
      term: 'Other reason',
      description: 'Tell us what the notice says',
    },
  },
  levels: {
    first_appeal: { label: 'First appeal', description: 'Ask the plan to look again' },
    second_appeal: { label: 'Second appeal', description: 'Another review of the same request' },
    external_review: {
      label: 'External review',
      description: 'An independent reviewer outside the plan',
    },
    hearing: { label: 'Hearing', description: 'Your notice may say “fair hearing”' },
  },
  partDLevelDescriptions: {
    first_appeal: 'Your notice may say “redetermination”',
    external_review: 'The second appeal. Your notice may say “reconsideration”',
    hearing: 'With a judge, after the external review',
  },
  methods: {
    mail: { label: 'Mail', phrase: 'By mail' },
    fax: { label: 'Fax', phrase: 'By fax' },
    portal: { label: 'Online portal', phrase: 'By online portal' },
    phone: { label: 'Phone', phrase: 'By phone' },
  },
  deadlinePassed: 'Deadline passed',
  due: 'Due {{date}}',
  timeline: {
    created: 'Draft started',
    letterSaved: 'Letter saved',
    confirmation: 'Confirmation {{confirmationNumber}}',
    undone: 'Change undone',
    backTo: 'Back to “{{status}}”',
    laterUndone: 'Later undone',
    call: 'Call with the plan',
    callWith: 'Call with {{contactName}}',
    reference: 'Reference {{referenceNo}}',
  },
  deniedOn: 'Denied {{date}}',
  changesSaved: 'Changes saved',
  list: {
    filter: 'Filter by status',
    all: 'All',
    open: 'Open',
    closed: 'Closed',
    newAppeal: 'New appeal',
    empty: {
      title: 'No appeals yet',
      message:
        'If your plan says no, answer a few questions to get a letter and track its deadline.',
    },
    noMatches: {
      title: 'Nothing with this status',
      message: 'None of your appeals is marked “{{status}}”.',
      action: 'Show all appeals',
    },
    unfinished: {
      title: 'You started an appeal',
      message: 'Your answers are saved. We’ll track the deadline once you confirm it.',
      action: 'Continue where you left off',
    },
  },
  ...appealDetail,
  ...appealForms,
} as const;
