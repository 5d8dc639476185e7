import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { InspectionEntry } from '../../domain/portfolio';
import { describeDraftProgress } from '../../i18n/describeInspection';
import { getInspectionName, getTargetName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { Row } from '../common/Row';
import { TYPE_ICONS } from '../inspections/appearance';
import { StatusPill } from '../inspections/StatusPill';

/** Opens the draft in the editor. */
export function DraftRow({ draft }: { draft: InspectionEntry }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      icon={TYPE_ICONS[draft.type]}
      title={getInspectionName(draft, draft.property.region)}
      subtitle={[getTargetName(draft), describeDraftProgress(draft)]}
      badge={<StatusPill status="draft" label={t('dashboard.resume')} />}
      onPress={() => navigation.navigate('InspectionEdit', { inspectionId: draft.id })}
    />
  );
}
