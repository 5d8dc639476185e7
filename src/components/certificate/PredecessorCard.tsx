import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { InspectionEntry } from '../../domain/portfolio';
import { useAction } from '../../hooks/useAction';
import { useWrite } from '../../hooks/useWrite';
import { describeExpiry } from '../../i18n/describeInspection';
import { getInspectionName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import { startRenewal } from '../../services/startInspection';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';
import { TYPE_ICONS } from '../inspections/appearance';
import { StatusPill } from '../inspections/StatusPill';

interface PredecessorCardProps {
  predecessor: InspectionEntry;
  hasUnsavedChanges: boolean;
  /** Called just before the checklist replaces the form. */
  onLeave: () => void;
}

/** The record that a certificate renews, and the way to renew it with a checklist instead. */
export function PredecessorCard({
  predecessor,
  hasUnsavedChanges,
  onLeave,
}: PredecessorCardProps): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const writeRenewal = useWrite(startRenewal);

  const openChecklist = useAction(async () => {
    // The screen's own guard would ask only after the draft had been created.
    const message = t('certificate.checklistDiscards');
    if (hasUnsavedChanges && !(await dialogs.confirmDiscard(message))) return;
    const inspectionId = await writeRenewal(predecessor.id);
    onLeave();
    navigation.dispatch(StackActions.replace('InspectionEdit', { inspectionId }));
  });

  return (
    <RowCard>
      <Row
        icon={TYPE_ICONS[predecessor.type]}
        title={getInspectionName(predecessor, predecessor.property.region)}
        subtitle={describeExpiry(predecessor)}
        badge={<StatusPill status={predecessor.status} />}
      />
      <Row
        icon="clipboard-check-outline"
        title={t('certificate.useChecklist')}
        onPress={openChecklist.run}
      />
    </RowCard>
  );
}
