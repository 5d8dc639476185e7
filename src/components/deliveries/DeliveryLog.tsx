import type { ReactElement } from 'react';

import type { Delivery } from '../../domain/delivery';
import type { Portfolio } from '../../domain/portfolio';
import type { Region } from '../../domain/region';
import { isDeliveredToPresentTenant } from '../../domain/tenantCopies';
import { useAction } from '../../hooks/useAction';
import { useWrite } from '../../hooks/useWrite';
import { describeDelivery, getRecipientName } from '../../i18n/describeTenantCopies';
import { formatDate } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import { deleteDelivery } from '../../services/deliveries';
import { Card, RowCard } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

import { METHOD_ICONS } from './appearance';

interface DeliveryRowProps {
  delivery: Delivery;
  region: Region;
  portfolio: Portfolio;
}

function DeliveryRow({ delivery, region, portfolio }: DeliveryRowProps): ReactElement {
  const dialogs = useDialogs();
  const writeDeletion = useWrite(deleteDelivery);
  const unit = delivery.unitId === null ? undefined : portfolio.unitsById.get(delivery.unitId);
  const isToPresentTenant = unit !== undefined && isDeliveredToPresentTenant(delivery, unit);
  const name = getRecipientName(delivery);
  const date = formatDate(delivery.deliveredDate, region);

  const deletion = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: t('deliveries.log.deleteTitle'),
      message: t('deliveries.log.deleteMessage', { name, date }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writeDeletion(delivery.id);
    dialogs.showSuccess(t('deliveries.log.deleted'));
  });

  return (
    <Row
      icon={METHOD_ICONS[delivery.method]}
      tone={isToPresentTenant ? 'success' : 'neutral'}
      title={name}
      subtitle={[
        describeDelivery(delivery, region),
        ...delivery.recipientEmails,
        isToPresentTenant ? null : t('deliveries.log.previousTenant'),
      ]}
      trailing={
        <IconButton
          isTrailing
          icon="trash-can-outline"
          label={t('deliveries.log.deleteLabel', { name, date })}
          onPress={deletion.run}
        />
      }
    />
  );
}

interface DeliveryLogProps extends Omit<DeliveryRowProps, 'delivery'> {
  deliveries: readonly Delivery[];
}

export function DeliveryLog({ deliveries, ...rowProps }: DeliveryLogProps): ReactElement {
  return (
    <Section title={t('deliveries.log.title')}>
      {deliveries.length === 0 ? (
        <Card>
          <Text color="textSecondary">{t('deliveries.log.empty')}</Text>
        </Card>
      ) : (
        <RowCard>
          {deliveries.map((delivery) => (
            <DeliveryRow key={delivery.id} delivery={delivery} {...rowProps} />
          ))}
        </RowCard>
      )}
      <Text variant="secondary" color="textSecondary">
        {t('deliveries.log.disclaimer')}
      </Text>
    </Section>
  );
}
