import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { MissingRecord, PropertyMissingRecords } from '../../domain/coverage';
import { useAction } from '../../hooks/useAction';
import { useStartRecord } from '../../hooks/useStartRecord';
import { describeMissingRecords } from '../../i18n/describeDashboard';
import { joinParts } from '../../i18n/format';
import { getTypeName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { TYPE_ICONS } from '../inspections/appearance';

/** Starts one of a property's missing records, or resumes its draft. */
export function MissingRecordsRow({ property, records }: PropertyMissingRecords): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const startRecord = useStartRecord();

  function chooseRecord(): Promise<MissingRecord | null> {
    return dialogs.choose({
      title: t('dashboard.missing.choose', { name: property.name }),
      choices: records.map((record) => ({
        value: record,
        icon: TYPE_ICONS[record.type],
        label: getTypeName(record.type, property.region),
        description: joinParts([
          record.unit?.label,
          record.draft && t('dashboard.missing.hasDraft'),
        ]),
      })),
    });
  }

  const addRecord = useAction(async () => {
    const record = records.length === 1 ? records[0] : await chooseRecord();
    if (!record) return;
    const { draft, unit, type } = record;
    if (draft) {
      navigation.navigate('InspectionEdit', { inspectionId: draft.id });
    } else {
      await startRecord({ propertyId: property.id, unitId: unit?.id ?? null, type });
    }
  });

  const countLabel = t('dashboard.missing.count', { count: records.length });
  return (
    <Row
      icon="home-city"
      title={property.name}
      subtitle={describeMissingRecords({ property, records })}
      badge={<Pill tone="warning" icon="plus-circle-outline" label={countLabel} />}
      onPress={addRecord.run}
    />
  );
}
