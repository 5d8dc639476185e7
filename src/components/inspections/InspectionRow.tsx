import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TYPE_ICONS } from './appearance';
import { StatusPill } from './StatusPill';
import type { InspectionEntry } from '../../domain/portfolio';
import { describeInspection } from '../../i18n/describeInspection';
import { getInspectionName, getTargetName } from '../../i18n/names';
import { useToday } from '../../providers/todayContext';
import { Row } from '../common/Row';

interface InspectionRowProps {
  inspection: InspectionEntry;
  /** For screens that already name the property or unit. */
  isTargetHidden?: boolean;
}

/** Opens Inspection Detail. */
export function InspectionRow({
  inspection,
  isTargetHidden = false,
}: InspectionRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Row
      icon={TYPE_ICONS[inspection.type]}
      title={getInspectionName(inspection, inspection.property.region)}
      subtitle={[
        isTargetHidden ? null : getTargetName(inspection),
        describeInspection(inspection, today),
      ]}
      badge={<StatusPill status={inspection.status} />}
      onPress={() => navigation.navigate('InspectionDetail', { inspectionId: inspection.id })}
    />
  );
}
