export const certificate = {
  title: 'File a certificate',
  description: 'If you already have the paperwork',
  renewalTitle: 'File the new certificate',
  checklistDiscards: 'The checklist starts without what you entered here.',
  useChecklist: 'Use the checklist instead',
  saveAndAddAnother: 'Save and add another',
  saved: 'Certificate filed',
  removeAttachment: 'Remove {{name}}',
  expiryRequired: 'Add the expiry date from the certificate',
  resultRequired: 'Choose the result on the certificate',
} as const;
