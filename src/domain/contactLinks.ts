export function createPhoneUrl(phone: string): string {
  // "+44 (0)7700" is a common notation, and its trunk prefix must not be dialed.
  return `tel:${phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

export function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
