import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InspectionEntry } from '../../domain/portfolio';
import { getLinkKind } from '../../domain/renewalChain';
import { formatDate, joinParts } from '../../i18n/format';
import { getInspectionName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { Confirmation } from '../common/Confirmation';
import { RadioRow, Row } from '../common/Row';
import { TYPE_ICONS } from '../inspections/appearance';
import { StatusPill } from '../inspections/StatusPill';

interface CandidateRowProps {
  candidate: InspectionEntry;
  /** Given when there are several candidates to choose from. */
  selection?: { isSelected: boolean; onPress: () => void };
}

function CandidateRow({ candidate, selection }: CandidateRowProps): ReactElement {
  const { property, unit, inspectionDate, certificateRef } = candidate;
  const content = {
    title: getInspectionName(candidate, property.region),
    subtitle: [
      joinParts([unit?.label ?? property.name, formatDate(inspectionDate, property.region)]),
      certificateRef,
    ],
    badge: <StatusPill status={candidate.status} />,
  };
  return selection ? (
    <RadioRow {...content} {...selection} />
  ) : (
    <Row {...content} icon={TYPE_ICONS[candidate.type]} />
  );
}

interface RenewalLinkQuestionProps {
  inspection: InspectionEntry;
  candidates: readonly InspectionEntry[];
  defaultCandidate: InspectionEntry;
  /** Null keeps both. */
  onAnswer: (candidate: InspectionEntry | null) => void;
}

/** The content of the sheet that asks whether two records belong to one history. */
export function RenewalLinkQuestion({
  inspection,
  candidates,
  defaultCandidate,
  onAnswer,
}: RenewalLinkQuestionProps): ReactElement {
  const [selected, setSelected] = useState(defaultCandidate);
  const kind = getLinkKind(inspection, selected);
  const laterRecord = kind === 'replace' ? inspection : selected;
  const draftNote = laterRecord.state === 'draft' ? t('renewal.link.draftNote') : null;

  return (
    <>
      <View style={styles.rows}>
        {candidates.map((candidate) => (
          <CandidateRow
            key={candidate.id}
            candidate={candidate}
            selection={
              candidates.length > 1
                ? { isSelected: candidate === selected, onPress: () => setSelected(candidate) }
                : undefined
            }
          />
        ))}
      </View>
      <Confirmation
        message={joinParts([t(`renewal.link.${kind}.message`), draftNote], ' ')}
        confirmLabel={t(`renewal.link.${kind}.confirm`)}
        cancelLabel={t('renewal.link.keep', { count: candidates.length })}
        onAnswer={(isConfirmed) => onAnswer(isConfirmed ? selected : null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Offsets the rows' padding, so that their content lines up with the sheet's title.
  rows: { marginHorizontal: -14, marginVertical: -8 },
});
