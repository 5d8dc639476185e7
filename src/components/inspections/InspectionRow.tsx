import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { InspectionEntry } from '../../domain/portfolio';
import { describeDaysLeft, describeInspection } from '../../i18n/describeInspection';
import { getInspectionName, getTargetName } from '../../i18n/names';
import { useToday } from '../../providers/todayContext';
import { Row } from '../common/Row';

import { TYPE_ICONS } from './appearance';
import { StatusPill } from './StatusPill';

interface InspectionRowProps {
  inspection: InspectionEntry;
  /** For screens that already name the property or unit. */
  isTargetHidden?: boolean;
  /** An overdue or expiring inspection counts its days in the pill, and omits its date. */
  hasCountdown?: boolean;
  /** One more line under the date. */
  detail?: string;
}

/** Opens Inspection Detail. */
export function InspectionRow({
  inspection,
  isTargetHidden = false,
  hasCountdown = false,
  detail,
}: InspectionRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { id: inspectionId, status, expiryDate } = inspection;
  const hasDateWarning = status === 'overdue' || status === 'expiring';
  const countdown =
    hasCountdown && hasDateWarning && expiryDate !== null
      ? describeDaysLeft(expiryDate, today)
      : undefined;

  return (
    <Row
      icon={TYPE_ICONS[inspection.type]}
      title={getInspectionName(inspection, inspection.property.region)}
      subtitle={[
        isTargetHidden ? null : getTargetName(inspection),
        countdown === undefined ? describeInspection(inspection, today) : null,
        detail ?? null,
      ]}
      badge={<StatusPill status={status} label={countdown} />}
      onPress={() => navigation.navigate('InspectionDetail', { inspectionId })}
    />
  );
}
