export const settings = {
  region: 'Region',
  regionSheetTitle: 'Region for new properties',
  reminders: 'Reminders',
  remindersSchedule: '30, 14 and 7 days before, at 09:00',
  remindersSchedule_US: '30, 14 and 7 days before, at 9 AM',
  templates: 'Checklist templates',
  templateCount: '{{count}} templates',
  editedTemplateCount: '{{count}} edited',
  appearance: 'Appearance',
  appearances: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
  yourData: 'Your data',
  app: 'App',
  permissionBanner: {
    title: 'Notifications are off',
    message: 'You won’t get expiry reminders.',
    allow: 'Turn on',
  },
  failureBanner: {
    title: 'Reminders not set',
    message: 'Your records are saved, but the phone refused the reminders.',
  },
  hibernation: {
    title: 'Keep reminders working',
    message:
      'Android stops reminders from apps you haven’t opened for a few months. Turn off “Pause app activity if unused” for Certday.',
  },
  landlord: {
    title: 'Landlord details',
    rowHint: 'Your name and address, for reports',
    intro: 'These are printed on your reports. Leave out anything you don’t want tenants to see.',
    name: 'Name',
    address: 'Address',
    phone: 'Phone',
    email: 'Email',
    saved: 'Landlord details saved',
  },
  about: {
    title: 'About',
    rowHint: 'Privacy and version',
    version: 'Version {{version}}',
    privacy: 'Privacy',
    localTitle: 'Everything stays on this phone',
    localMessage:
      'Your properties, tenants, inspections, photos and signatures are stored here and nowhere else.',
    noCollectionTitle: 'Nothing is collected',
    noCollectionMessage:
      'There is no account, cloud, advertising or tracking. Certday never uses the internet.',
    sharingTitle: 'You choose what leaves',
    sharingMessage: 'A report or export goes only where you send it.',
    backupTitle: 'Only a backup file moves your records',
    backupMessage:
      'They are left out of iCloud and Google backups, and of phone-to-phone transfers. Save a full backup somewhere safe before you change phones, and in case this one is lost.',
    checklists: 'Checklists and dates',
    checklistsMessage:
      'The checklists and suggested dates are starting points, not legal advice. No engineer, electrician or lawyer has reviewed them, and local rules differ. The date on the certificate always wins.',
  },
} as const;
