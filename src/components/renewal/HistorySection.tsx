import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { InspectionEntry, Portfolio } from '../../domain/portfolio';
import { listHistory } from '../../domain/renewalChain';
import { formatDate, joinParts } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { StatusPill } from '../inspections/StatusPill';

interface HistoryRowProps {
  inspection: InspectionEntry;
  isShown: boolean;
}

function HistoryRow({ inspection, isShown }: HistoryRowProps): ReactElement {
  const navigation = useNavigation();
  const { id, inspectionDate, overallResult, inspectorName, property } = inspection;
  const result = overallResult && t(`labels.overallResult.${overallResult}`);

  function openRecord(): void {
    navigation.dispatch(StackActions.push('InspectionDetail', { inspectionId: id }));
  }

  return (
    <Row
      icon={isShown ? 'eye-outline' : 'calendar-blank-outline'}
      tone={isShown ? 'primary' : 'neutral'}
      title={formatDate(inspectionDate, property.region)}
      subtitle={isShown ? t('renewal.history.thisRecord') : joinParts([result, inspectorName])}
      badge={<StatusPill status={inspection.status} />}
      onPress={isShown ? undefined : openRecord}
    />
  );
}

interface HistorySectionProps {
  inspection: InspectionEntry;
  portfolio: Portfolio;
}

/** The inspection's chain, newest first. Renders nothing for an unlinked inspection. */
export function HistorySection({
  inspection,
  portfolio,
}: HistorySectionProps): ReactElement | null {
  const history = listHistory(portfolio, inspection).reverse();
  if (history.length < 2) return null;
  return (
    <Section title={t('renewal.history.title')}>
      <RowCard>
        {history.map((entry) => (
          <HistoryRow key={entry.id} inspection={entry} isShown={entry.id === inspection.id} />
        ))}
      </RowCard>
    </Section>
  );
}
