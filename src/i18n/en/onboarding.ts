export const onboarding = {
  tagline: 'Every safety check, in date.\nKept on this phone, with no account.',
  regionTitle: 'Where are your properties?',
  regionSummary: {
    UK: 'Gas safety, EICR, smoke and CO alarms',
    US: 'Gas, electrical, smoke and CO alarms',
  },
  regionHint: 'This picks your checklists. You can change it for any property.',
  continue: 'Continue',
  restore: 'Restore from a backup',
  remindersTitle: 'Know before it runs out',
  remindersMessage:
    'Certday can remind you 30, 14 and 7 days before an inspection expires, in time to book the engineer.',
  daysBefore: '{{count}} days before',
  exampleTarget: 'Flat 2',
  remindersPrivacy:
    'Reminders are made on this phone. They need your permission for notifications.',
  turnOnReminders: 'Turn on reminders',
  notNow: 'Not now',
} as const;
