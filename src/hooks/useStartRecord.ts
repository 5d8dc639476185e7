import { useNavigation } from '@react-navigation/native';

import { t } from '../i18n/translate';
import type { InspectionPreset } from '../navigation/routes';
import { useDialogs } from '../providers/dialogsContext';

/** Returns a function that asks how to add a missing record, and opens that form. */
export function useStartRecord(): (preset: InspectionPreset) => Promise<void> {
  const navigation = useNavigation();
  const dialogs = useDialogs();

  return async function startRecord(preset) {
    const routeName = await dialogs.choose<'FileCertificate' | 'NewInspection'>({
      title: t('newInspection.addRecord'),
      choices: [
        {
          value: 'FileCertificate',
          icon: 'file-certificate-outline',
          label: t('certificate.title'),
          description: t('certificate.description'),
        },
        {
          value: 'NewInspection',
          icon: 'clipboard-check-outline',
          label: t('newInspection.startAnInspection'),
          description: t('newInspection.description'),
        },
      ],
    });
    if (routeName !== null) navigation.navigate(routeName, preset);
  };
}
