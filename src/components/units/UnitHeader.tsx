import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { UnitEntry } from '../../domain/unitEntry';
import { useAction } from '../../hooks/useAction';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { t } from '../../i18n/translate';
import { type Choice, useDialogs } from '../../providers/dialogsContext';
import { StackHeader } from '../common/Header';
import { createDeleteChoice, FILE_CERTIFICATE_CHOICE } from '../properties/actionChoices';
import { HeaderActions } from '../properties/HeaderActions';

const ACTIONS: Choice<'fileCertificate' | 'delete'>[] = [
  FILE_CERTIFICATE_CHOICE,
  createDeleteChoice(t('units.detail.delete')),
];

export function UnitHeader({ unit }: { unit: UnitEntry }): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const deleteRecord = useDeleteRecord();
  const target = { propertyId: unit.propertyId, unitId: unit.id };

  const showActions = useAction(async () => {
    const action = await dialogs.choose({ title: unit.label, choices: ACTIONS });
    if (action === 'fileCertificate') navigation.navigate('FileCertificate', target);
    if (action === 'delete') {
      await deleteRecord({
        kind: 'unit',
        id: unit.id,
        name: unit.label,
        inspectionCount: unit.inspections.length,
      });
    }
  });

  return (
    <StackHeader
      title={unit.label}
      subtitle={unit.property.name}
      actions={
        <HeaderActions
          onEdit={() => navigation.navigate('UnitForm', target)}
          onShowMore={showActions.run}
        />
      }
    />
  );
}
