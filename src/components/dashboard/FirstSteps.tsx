import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../i18n/translate';
import { EmptyState } from '../common/EmptyState';

export function FirstPropertyPrompt(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="home-plus"
      title={t('dashboard.noProperties.title')}
      message={t('dashboard.noProperties.message')}
      action={{
        icon: 'plus',
        label: t('dashboard.noProperties.action'),
        onPress: () => navigation.navigate('PropertyForm'),
      }}
    />
  );
}

export function FirstInspectionPrompt(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="clipboard-plus"
      title={t('dashboard.noInspections.title')}
      message={t('dashboard.noInspections.message')}
      action={{
        icon: 'plus',
        label: t('dashboard.noInspections.action'),
        onPress: () => navigation.navigate('NewInspection'),
      }}
    />
  );
}
