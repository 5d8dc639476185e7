import { useNavigation } from '@react-navigation/native';

import type { Portfolio } from '../domain/portfolio';
import { getTypeName } from '../i18n/names';
import { t } from '../i18n/translate';
import type { InspectionPreset } from '../navigation/routes';
import { useDialogs } from '../providers/dialogsContext';

import { usePortfolio } from './usePortfolio';

function getSheetTitle(
  { propertyId = '', unitId, type }: InspectionPreset,
  portfolio?: Portfolio,
): string {
  const property = portfolio?.propertiesById.get(propertyId);
  if (!property || !type) return t('newInspection.addRecord');
  const target = property.units.find(({ id }) => id === unitId)?.label ?? property.name;
  return t('newInspection.addRecordOfType', { type: getTypeName(type, property.region), target });
}

/** Returns a function that asks how to add a missing record, and opens that form. */
export function useStartRecord(): (preset: InspectionPreset) => Promise<void> {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const portfolio = usePortfolio().data;

  return async function startRecord(preset) {
    const routeName = await dialogs.choose<'FileCertificate' | 'NewInspection'>({
      title: getSheetTitle(preset, portfolio),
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
