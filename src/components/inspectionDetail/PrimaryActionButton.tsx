import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getPrimaryAction } from '../../domain/inspectionActions';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n/translate';
import { Button } from '../common/Button';
import { EmailTenantButton } from '../report/EmailTenantButton';

import type { DetailProps } from './detailProps';
import { useRenewAction } from './useRenewAction';
import { useRepairActions } from './useRepairActions';

export function PrimaryActionButton({ inspection, record, portfolio }: DetailProps): ReactElement {
  const navigation = useNavigation();
  const renewAction = useRenewAction(inspection, portfolio);
  const recordRepair = useAction(useRepairActions(inspection).recordRepair);

  switch (getPrimaryAction(inspection)) {
    case 'continue':
      return (
        <Button
          label={t('inspectionDetail.continue')}
          icon="pencil-outline"
          onPress={() => navigation.navigate('InspectionEdit', { inspectionId: inspection.id })}
        />
      );
    case 'renew':
      return <Button {...renewAction} />;
    case 'recordRepair':
      return (
        <Button
          label={t('renewal.repair.action')}
          icon="wrench-outline"
          onPress={recordRepair.run}
        />
      );
    case 'email':
      return <EmailTenantButton record={record} variant="filled" />;
  }
}
