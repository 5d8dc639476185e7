export const dataExport = {
  preparing: 'Preparing the file…',
  csv: {
    title: 'Export CSV',
    hint: 'One row for each inspection',
    fileName: 'Certday inspections',
    emptyTitle: 'Nothing to export yet',
    emptyMessage: 'Log an inspection first. Each one becomes a row in the file.',
  },
  calendar: {
    title: 'Export to calendar',
    hint: 'Expiry dates with alerts, as an .ics file',
    fileName: 'Certday expiry dates',
    eventTitle: '{{type}} expires: {{target}}',
    emptyTitle: 'No expiry dates yet',
    emptyMessage: 'Give an inspection an expiry date, and it becomes an event in the file.',
  },
} as const;
