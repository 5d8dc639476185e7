import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../i18n/translate';
import type { InspectionPreset } from '../../navigation/routes';
import { Button } from '../common/Button';

export function NewInspectionButton({ preset }: { preset: InspectionPreset }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      icon="plus"
      label={t('properties.newInspection')}
      onPress={() => navigation.navigate('NewInspection', preset)}
    />
  );
}
