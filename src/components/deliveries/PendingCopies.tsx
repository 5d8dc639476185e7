import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { InspectionEntry } from '../../domain/portfolio';
import type { PendingCopy } from '../../domain/tenantCopies';
import { getTenantEmails } from '../../domain/unit';
import { useAction } from '../../hooks/useAction';
import { useEmailReports } from '../../hooks/useEmailReports';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { describeCopyDeadline } from '../../i18n/describeTenantCopies';
import { joinParts } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { useToday } from '../../providers/todayContext';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

import { getDeadlineTone, PENDING_COPY_ICON } from './appearance';

interface PendingCopiesProps {
  inspection: InspectionEntry;
  copies: readonly PendingCopy[];
}

/** The tenants who have no copy, each with the quickest way to give them one. */
export function PendingCopies({ inspection, copies }: PendingCopiesProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const emailReports = useEmailReports();
  const [lastUnitId, setLastUnitId] = useState<string | null>(null);
  const email = useAction((unitId: string) => {
    setLastUnitId(unitId);
    return emailReports({ inspectionIds: [inspection.id], unitIds: [unitId] });
  });

  function renderRow({ unit, deadline }: PendingCopy): ReactElement {
    const hasEmail = getTenantEmails(unit).length > 0;
    const row = {
      icon: PENDING_COPY_ICON,
      tone: getDeadlineTone(deadline, today),
      title: joinParts([unit.label, unit.tenantName]),
      subtitle: [
        deadline && describeCopyDeadline(deadline, inspection, today),
        hasEmail ? null : t('deliveries.pending.noEmail'),
      ],
    };
    if (!hasEmail) {
      const params = { inspectionId: inspection.id, unitId: unit.id };
      return (
        <Row key={unit.id} {...row} onPress={() => navigation.navigate('DeliveryForm', params)} />
      );
    }
    const emailButton = (
      <Button
        variant="link"
        label={t('deliveries.pending.email')}
        accessibilityLabel={t('deliveries.pending.emailLabel', { unit: unit.label })}
        isLoading={email.isRunning && lastUnitId === unit.id}
        onPress={() => email.run(unit.id)}
      />
    );
    // A badge moves under the text when the layout is compact.
    if (hasLargeText) return <Row key={unit.id} {...row} badge={emailButton} />;
    return <Row key={unit.id} {...row} trailing={emailButton} />;
  }

  return (
    <Section title={t('deliveries.pending.title')}>
      <RowCard>{copies.map(renderRow)}</RowCard>
    </Section>
  );
}
