export const deliveries = {
  title: 'Tenant copies',
  record: 'Record a copy',
  recorded_one: 'Copy recorded',
  recorded_other: '{{count}} copies recorded',
  addUnit: 'Add unit',
  method: {
    email: 'By email',
    hand: 'By hand',
    post: 'By post',
    post_US: 'By mail',
    displayed: 'Displayed',
  },
  deadline: {
    upcoming: 'Give them a copy by {{date}}',
    upcomingEicr: 'Give them a copy by {{date}} (sooner in Wales)',
    late: 'A copy was due by {{date}}',
    newTenant: 'New tenant: give them a copy now',
  },
  status: {
    notSent: 'Not sent to the tenant yet',
    notSentToUnits: 'Not sent to {{units}} yet',
    given_one: 'Copy given to the tenant',
    given_other: '{{count}} copies given to tenants',
    none: 'Note who got a copy, and when',
  },
  dueRowTitle: '{{name}} copy',
  pending: {
    emailLabel: 'Email {{unit}}',
    email: 'Email',
    title: 'Still to send',
    noEmail: 'No email address',
  },
  log: {
    title: 'Copies given',
    empty: 'None recorded yet.',
    previousTenant: 'Previous tenant',
    disclaimer: 'These are your own notes, not proof of receipt.',
    deleteLabel: 'Delete the copy for {{name}}, {{date}}',
    deleteTitle: 'Delete this entry?',
    deleteMessage:
      'This removes the note that {{name}} got a copy on {{date}}. It can’t be undone.',
    deleted: 'Entry deleted',
    unnamedRecipient: 'Tenant',
  },
  empty: {
    title: 'No copies recorded',
    message: 'When a tenant gets this report, note it here. A council may ask for the date.',
  },
  noUnits: {
    title: 'No tenants here yet',
    message: 'Add a unit with its tenant, then record the copies you give them.',
  },
  beforeTenantChange: {
    title: 'Did {{names}} get this copy?',
    message:
      'The date is before the change of tenant. Only a copy given to the present tenant can be recorded.',
    confirm: 'Yes, record it',
  },
  form: {
    date: 'Date given',
    method: 'How they got it',
    units: 'Given to',
    dateInFuture: 'Choose today or an earlier date',
    dateBeforeInspection: 'The copy can’t be given before the inspection date',
    unitRequired: 'Choose at least one unit',
  },
} as const;
