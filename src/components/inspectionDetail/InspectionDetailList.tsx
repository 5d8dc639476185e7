import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChecklistItem } from '../../domain/checklistItem';
import { groupBy } from '../../domain/collections';
import { useIsPastFirstFrame } from '../../hooks/useIsPastFirstFrame';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { AttachmentsCard } from '../attachments/AttachmentsCard';
import { CardSegment } from '../common/Card';
import { List } from '../common/List';
import { Section } from '../common/Section';
import { DeliveryStatusCard } from '../deliveries/DeliveryStatusCard';
import { HistorySection } from '../renewal/HistorySection';

import type { DetailProps } from './detailProps';
import { DetailsCard } from './DetailsCard';
import { ItemResultRow } from './ItemResultRow';
import { ResultCard } from './ResultCard';
import { SecondaryActions } from './SecondaryActions';
import { SignatureSection } from './SignatureSection';
import { StatusBanner } from './StatusBanner';

type ListRow = ChecklistItem | 'closingSections';

function OpeningSections(props: DetailProps): ReactElement {
  const { inspection, record, portfolio } = props;
  return (
    <View style={styles.sections}>
      <ResultCard inspection={inspection} />
      <StatusBanner inspection={inspection} portfolio={portfolio} />
      <SecondaryActions {...props} />
      <DeliveryStatusCard inspection={inspection} portfolio={portfolio} />
      <AttachmentsCard record={record} />
      <DetailsCard inspection={inspection} record={record} />
      {record.items.length > 0 && <Section title={t('inspectionDetail.checklist')} />}
    </View>
  );
}

function ClosingSections({ inspection, record, portfolio }: DetailProps): ReactElement {
  return (
    <View style={[styles.sections, record.items.length > 0 && styles.afterChecklist]}>
      <SignatureSection record={record} />
      <HistorySection inspection={inspection} portfolio={portfolio} />
    </View>
  );
}

/** The body of Inspection Detail. It is one list, so that only the items in sight are rendered. */
export function InspectionDetailList(props: DetailProps): ReactElement {
  const { items, photos } = props.record;
  // The opening sections fill the screen, and FlashList would mount a screenful of rows with them.
  const rows: ListRow[] = useIsPastFirstFrame() ? [...items, 'closingSections'] : [];
  const photosByItemId = groupBy(photos, (photo) => photo.itemId);

  function renderRow(row: ListRow, rowIndex: number): ReactElement {
    if (row === 'closingSections') return <ClosingSections {...props} />;
    return (
      <CardSegment isFirst={rowIndex === 0} isLast={rowIndex === items.length - 1}>
        <ItemResultRow item={row} itemNumber={rowIndex + 1} photos={photosByItemId.get(row.id)} />
      </CardSegment>
    );
  }

  return (
    <List
      data={rows}
      ListHeaderComponent={<OpeningSections {...props} />}
      renderItem={({ item, index }) => renderRow(item, index)}
      keyExtractor={(row) => (row === 'closingSections' ? row : row.id)}
      getItemType={(row) => (row === 'closingSections' ? row : 'item')}
    />
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md, paddingBottom: spacing.md },
  afterChecklist: { paddingTop: spacing.md },
});
