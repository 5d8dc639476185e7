export const certificate = {
  title: 'File a certificate',
  description: 'Already have one? Enter its dates and attach it',
} as const;
