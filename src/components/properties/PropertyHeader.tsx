import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { PropertyEntry } from '../../domain/portfolio';
import { useAction } from '../../hooks/useAction';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { joinParts } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { type Choice, useDialogs } from '../../providers/dialogsContext';
import { StackHeader } from '../common/Header';

import { createDeleteChoice, FILE_CERTIFICATE_CHOICE } from './actionChoices';
import { HeaderActions } from './HeaderActions';

const ACTIONS: Choice<'auditPack' | 'fileCertificate' | 'delete'>[] = [
  {
    value: 'auditPack',
    icon: 'folder-zip-outline',
    label: t('properties.detail.auditPack'),
    description: t('properties.detail.auditPackHint'),
  },
  FILE_CERTIFICATE_CHOICE,
  createDeleteChoice(t('properties.detail.delete')),
];

export function PropertyHeader({ property }: { property: PropertyEntry }): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const deleteRecord = useDeleteRecord();
  const propertyId = property.id;

  const showActions = useAction(async () => {
    const action = await dialogs.choose({ title: property.name, choices: ACTIONS });
    if (action === 'auditPack') navigation.navigate('AuditPack', { propertyId });
    if (action === 'fileCertificate') navigation.navigate('FileCertificate', { propertyId });
    if (action === 'delete') {
      await deleteRecord({
        kind: 'property',
        id: propertyId,
        name: property.name,
        unitCount: property.units.length,
        inspectionCount: property.inspections.length,
      });
    }
  });

  return (
    <StackHeader
      title={property.name}
      subtitle={joinParts([property.addressLine1, property.city], ', ')}
      actions={
        <HeaderActions
          onEdit={() => navigation.navigate('PropertyForm', { propertyId })}
          onShowMore={showActions.run}
        />
      }
    />
  );
}
