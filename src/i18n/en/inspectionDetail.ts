export const inspectionDetail = {
  title: 'Inspection',
  noResult: 'No overall result yet',
  resultCount: '{{label}}: {{count}}',
} as const;
