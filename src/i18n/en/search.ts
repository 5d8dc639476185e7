export const search = {
  label: 'Search',
  placeholder: 'Search properties, inspections, people',
  inputPlaceholder: 'Name, address or reference',
  clear: 'Clear search',
  allResults: 'Back to all results',
  prompt: {
    title: 'Find any record',
    message: 'Search by address, tenant, inspection type, certificate reference or inspector.',
  },
  noResults: {
    title: 'No results',
    message: 'Check the spelling, or try fewer words.',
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
