export const newInspection = {
  title: 'New inspection',
  description: 'Go through the checklist on site',
  addRecord: 'Add a record',
  startAnInspection: 'Start an inspection',
} as const;
