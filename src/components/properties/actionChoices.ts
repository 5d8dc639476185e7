// The choices that the action sheets of a property and of a unit share.
import { t } from '../../i18n/translate';
import type { Choice } from '../../providers/dialogsContext';

export const FILE_CERTIFICATE_CHOICE: Choice<'fileCertificate'> = {
  value: 'fileCertificate',
  icon: 'file-certificate-outline',
  label: t('certificate.title'),
  description: t('certificate.description'),
};

export function createDeleteChoice(label: string): Choice<'delete'> {
  return { value: 'delete', icon: 'trash-can-outline', label, isDestructive: true };
}
