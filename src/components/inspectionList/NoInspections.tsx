import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../i18n/translate';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

export function NoInspections({ hasProperties }: { hasProperties: boolean }): ReactElement {
  const navigation = useNavigation();
  const nextStep = hasProperties
    ? {
        message: t('inspectionList.empty.message'),
        label: t('inspectionList.add'),
        onPress: () => navigation.navigate('NewInspection'),
      }
    : {
        message: t('inspectionList.noProperties.message'),
        label: t('inspectionList.noProperties.action'),
        onPress: () => navigation.navigate('PropertyForm'),
      };

  return (
    <ScrollContent>
      <EmptyState
        icon="clipboard-check"
        title={t('inspectionList.empty.title')}
        message={nextStep.message}
        action={{ icon: 'plus', label: nextStep.label, onPress: nextStep.onPress }}
      />
    </ScrollContent>
  );
}
