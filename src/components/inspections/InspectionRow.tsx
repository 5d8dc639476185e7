import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { CalendarDate } from '../../domain/dates';
import type { InspectionEntry } from '../../domain/portfolio';
import { describeDaysLeft, describeInspection } from '../../i18n/describeInspection';
import { getInspectionName, getTargetName } from '../../i18n/names';
import { useToday } from '../../providers/todayContext';
import { Row, type RowContentProps } from '../common/Row';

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

export function getInspectionRowContent(
  { inspection, isTargetHidden = false, hasCountdown = false, detail }: InspectionRowProps,
  today: CalendarDate,
): RowContentProps {
  const { status, expiryDate } = inspection;
  const hasDateWarning = status === 'overdue' || status === 'expiring';
  const countdown =
    hasCountdown && hasDateWarning && expiryDate !== null
      ? describeDaysLeft(expiryDate, today)
      : undefined;

  return {
    icon: TYPE_ICONS[inspection.type],
    title: getInspectionName(inspection, inspection.property.region),
    subtitle: [
      isTargetHidden ? null : getTargetName(inspection),
      countdown === undefined ? describeInspection(inspection, today) : null,
      detail ?? null,
    ],
    badge: <StatusPill status={status} label={countdown} />,
  };
}

/** Opens Inspection Detail. */
export function InspectionRow(props: InspectionRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const inspectionId = props.inspection.id;
  return (
    <Row
      {...getInspectionRowContent(props, today)}
      onPress={() => navigation.navigate('InspectionDetail', { inspectionId })}
    />
  );
}
