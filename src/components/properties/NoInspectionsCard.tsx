import type { ReactElement } from 'react';

import { useAction } from '../../hooks/useAction';
import { useStartRecord } from '../../hooks/useStartRecord';
import { t } from '../../i18n/translate';
import type { InspectionPreset } from '../../navigation/routes';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';

interface NoInspectionsCardProps {
  title: string;
  preset: InspectionPreset;
}

/** The empty state of a target's inspections, which offers to add the first. */
export function NoInspectionsCard({ title, preset }: NoInspectionsCardProps): ReactElement {
  const startRecord = useAction(useStartRecord());
  return (
    <RowCard>
      <Row
        icon="clipboard-plus-outline"
        tone="neutral"
        title={title}
        subtitle={t('properties.noInspectionsHint')}
        onPress={() => startRecord.run(preset)}
      />
    </RowCard>
  );
}
