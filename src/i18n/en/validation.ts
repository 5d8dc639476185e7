export const validation = {
  tooLong: 'Use {{count}} characters or fewer',
  invalidDate: 'This isn’t a valid date',
  invalidEmail: 'Enter an email address like name@example.com',
  invalidFileName: 'This isn’t a valid file name',
  propertyNameRequired: 'Enter a name for the property',
  unitLabelRequired: 'Enter a label for the unit',
  customTypeNameRequired: 'Enter a name for this type of inspection',
  itemTextRequired: 'Enter what should be checked',
  expiryNotAfterInspection: 'The expiry date must be later than the inspection date',
} as const;
