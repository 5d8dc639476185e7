export const search = {
  label: 'Search',
  placeholder: 'Search properties, inspections, people',
  inputPlaceholder: 'Name, address or reference',
  clear: 'Clear search',
  resultsFor: 'Results for “{{searchText}}”',
  inspectorSubtitle: 'Inspections, newest first',
  prompt: {
    title: 'Find any record',
    message: 'Search by address, tenant, inspection type, certificate reference or inspector.',
  },
  noResults: {
    title: 'No results',
    message: 'Check the spelling, or try fewer words.',
  },
  noneLeft: {
    title: 'Nothing matches any more',
    message: 'These records were changed or deleted. Go back to search again.',
  },
  resultCount_zero: 'No results',
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count}} results',
  groups: {
    property: 'Properties',
    unit: 'Units',
    inspection: 'Inspections',
    inspector: 'Inspectors',
  },
} as const;
