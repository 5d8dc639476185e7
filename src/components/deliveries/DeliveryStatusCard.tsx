import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import type { Delivery } from '../../domain/delivery';
import type { InspectionEntry, Portfolio } from '../../domain/portfolio';
import {
  findEarliestDeadline,
  listInspectionDeliveries,
  listPendingCopies,
} from '../../domain/tenantCopies';
import {
  describeCopyDeadline,
  describeDelivery,
  summarizeUnits,
} from '../../i18n/describeTenantCopies';
import { t } from '../../i18n/translate';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';

import { getDeadlineTone, METHOD_ICONS, PENDING_COPY_ICON } from './appearance';

function describeStatus(
  inspection: InspectionEntry,
  deliveries: readonly Delivery[],
  portfolio: Portfolio,
): ComponentProps<typeof Row> {
  const pendingCopies = listPendingCopies(inspection, deliveries, portfolio);
  const deadline = findEarliestDeadline(pendingCopies);
  if (deadline) {
    const units = summarizeUnits(pendingCopies.map(({ unit }) => unit));
    return {
      icon: PENDING_COPY_ICON,
      tone: getDeadlineTone(deadline, portfolio.today),
      title: inspection.unit
        ? t('deliveries.status.notSent')
        : t('deliveries.status.notSentToUnits', { units }),
      subtitle: describeCopyDeadline(deadline, inspection, portfolio.today),
    };
  }

  const [latestDelivery] = deliveries;
  if (!latestDelivery) {
    const subtitle = t('deliveries.status.none');
    return { icon: PENDING_COPY_ICON, title: t('deliveries.title'), subtitle };
  }
  return {
    icon: METHOD_ICONS[latestDelivery.method],
    tone: pendingCopies.length === 0 ? 'success' : 'primary',
    title: t('deliveries.status.given', { count: deliveries.length }),
    subtitle: describeDelivery(latestDelivery, inspection.property.region),
  };
}

interface DeliveryStatusCardProps {
  inspection: InspectionEntry;
  portfolio: Portfolio;
}

/** Opens Tenant copies. A draft has no card, unless it was reopened after a delivery. */
export function DeliveryStatusCard({
  inspection,
  portfolio,
}: DeliveryStatusCardProps): ReactElement | null {
  const navigation = useNavigation();
  const deliveries = listInspectionDeliveries(inspection.id, portfolio);
  if (inspection.state === 'draft' && deliveries.length === 0) return null;

  return (
    <RowCard>
      <Row
        {...describeStatus(inspection, deliveries, portfolio)}
        onPress={() => navigation.navigate('Deliveries', { inspectionId: inspection.id })}
      />
    </RowCard>
  );
}
