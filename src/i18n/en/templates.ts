export const templates = {
  title: 'Checklist templates',
  introduction:
    'Each new inspection starts with a copy of its template. These are starting points, not legal advice, so make them fit your properties.',
  itemCount_zero: 'No items',
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} items',
  edited: 'Edited',
  subtitle: '{{region}} template',
  hint: 'Changes apply to new inspections only. Hold an item, then drag it up or down.',
  emptyTitle: 'No items',
  emptyMessage: 'New inspections of this type will start with an empty checklist.',
  saved: 'Template saved',
  reset: {
    action: 'Reset to default',
    title: 'Reset this template?',
    message:
      'Your changes will be replaced by the {{count}} built-in items. Existing inspections stay as they are.',
    confirm: 'Reset',
    done: 'Template reset',
  },
} as const;
