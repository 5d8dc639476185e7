export const inspectionList = {
  recordCount_one: '{{count}} record',
  recordCount_other: '{{count}} records',
  matchCount: '{{matchCount}} of {{totalCount}}',
  add: 'New inspection',
  clearFilters: 'Clear filters',
  filterLabel: '{{name}}: {{value}}',
  status: { name: 'Status', all: 'All statuses', attention: 'Needs attention' },
  type: { name: 'Type', all: 'All types' },
  property: { name: 'Property', all: 'All properties' },
  noMatch: {
    title: 'No matching inspections',
    message: 'None of your records fits these filters.',
  },
  empty: {
    title: 'No inspections yet',
    message: 'Work through a checklist on site, or file a certificate you already hold.',
  },
  noProperties: {
    message: 'Every inspection belongs to a property. Add one to get started.',
    action: 'Add property',
  },
} as const;
