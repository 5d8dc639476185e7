import type { ReactElement } from 'react';

import type { DashboardSummary } from '../../domain/dashboard';
import { useOpenInspectionList } from '../../hooks/useOpenInspectionList';
import { t } from '../../i18n/translate';
import { CappedSection } from '../common/CappedSection';
import { DueCopyRow } from '../deliveries/DueCopyRow';
import { InspectionRow } from '../inspections/InspectionRow';

import { DraftRow } from './DraftRow';
import { MissingRecordsRow } from './MissingRecordsRow';

const MAX_ATTENTION_ROW_COUNT = 5;
const MAX_ROW_COUNT = 3;

/** What the landlord has to do, the most urgent first. An empty section is omitted. */
export function TaskSections({ summary }: { summary: DashboardSummary }): ReactElement {
  const openInspectionList = useOpenInspectionList();
  return (
    <>
      <CappedSection
        title={t('dashboard.attention')}
        items={summary.attentionInspections}
        maxRowCount={MAX_ATTENTION_ROW_COUNT}
        renderRow={(entry) => <InspectionRow key={entry.id} inspection={entry} hasCountdown />}
        onSeeAll={() => openInspectionList('attention')}
      />
      <CappedSection
        title={t('dashboard.missing.title')}
        items={summary.missingRecords}
        maxRowCount={MAX_ROW_COUNT}
        renderRow={(missing) => <MissingRecordsRow key={missing.property.id} {...missing} />}
      />
      <CappedSection
        title={t('dashboard.drafts')}
        items={summary.drafts}
        maxRowCount={MAX_ROW_COUNT}
        renderRow={(draft) => <DraftRow key={draft.id} draft={draft} />}
        onSeeAll={() => openInspectionList('draft')}
      />
      <CappedSection
        title={t('dashboard.copies')}
        items={summary.dueCopies}
        maxRowCount={MAX_ROW_COUNT}
        renderRow={(dueCopy) => <DueCopyRow key={dueCopy.inspection.id} dueCopy={dueCopy} />}
      />
    </>
  );
}
