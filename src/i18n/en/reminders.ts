export const reminders = {
  channelName: 'Expiry reminders',
  title: '{{type}} expires soon',
  body: '{{type}} at {{target}} expires in {{count}} days',
  upcoming_one: 'Reminder on {{dates}}',
  upcoming_other: 'Reminders on {{dates}}',
} as const;
