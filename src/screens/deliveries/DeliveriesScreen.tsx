import type { ReactElement } from 'react';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { StackHeader } from '../../components/common/Header';
import { FallbackScreen } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { PENDING_COPY_ICON } from '../../components/deliveries/appearance';
import { DeliveryLog } from '../../components/deliveries/DeliveryLog';
import { PendingCopies } from '../../components/deliveries/PendingCopies';
import {
  listInspectionDeliveries,
  listPendingCopies,
  listRecipientUnits,
} from '../../domain/tenantCopies';
import { usePortfolio } from '../../hooks/usePortfolio';
import { describeSubject } from '../../i18n/describeTenantCopies';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';

export function DeliveriesScreen({
  route,
  navigation,
}: RootScreenProps<'Deliveries'>): ReactElement {
  const { inspectionId } = route.params;
  const query = usePortfolio();
  const portfolio = query.data;
  const inspection = portfolio?.inspectionsById.get(inspectionId);
  if (!portfolio || !inspection) {
    return <FallbackScreen title={t('deliveries.title')} query={query} />;
  }

  const deliveries = listInspectionDeliveries(inspectionId, portfolio);
  const isDeliverable = inspection.isCurrent && inspection.state === 'complete';
  const pendingCopies = isDeliverable ? listPendingCopies(inspection, deliveries, portfolio) : [];
  const hasUnits = listRecipientUnits(inspection, portfolio).length > 0;
  const header = (
    <StackHeader title={t('deliveries.title')} subtitle={describeSubject(inspection)} />
  );
  const action = hasUnits
    ? {
        label: t('deliveries.record'),
        onPress: () => navigation.navigate('DeliveryForm', { inspectionId }),
      }
    : {
        label: t('deliveries.addUnit'),
        onPress: () => navigation.navigate('UnitForm', { propertyId: inspection.propertyId }),
      };

  if (deliveries.length === 0 && pendingCopies.length === 0) {
    const textKey = hasUnits ? 'empty' : 'noUnits';
    return (
      <Screen header={header}>
        <ScrollContent>
          <EmptyState
            icon={PENDING_COPY_ICON}
            title={t(`deliveries.${textKey}.title`)}
            message={t(`deliveries.${textKey}.message`)}
            action={{ ...action, icon: 'plus' }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<Button {...action} icon="plus" />}>
      <ScrollContent>
        {pendingCopies.length > 0 && (
          <PendingCopies inspection={inspection} copies={pendingCopies} />
        )}
        <DeliveryLog
          deliveries={deliveries}
          region={inspection.property.region}
          portfolio={portfolio}
        />
      </ScrollContent>
    </Screen>
  );
}
