// The Checklist and Details tabs of a complete inspection.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChecklistItem } from '../../domain/checklistItem';
import { groupBy } from '../../domain/collections';
import type { Photo } from '../../domain/photo';
import type { InspectionRecord } from '../../domain/records';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { formatDate } from '../../i18n/format';
import { getRegistrationLabel } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { CardGap, List } from '../common/List';
import { Pill } from '../common/Pill';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { RESULT_APPEARANCES } from '../inspections/appearance';
import { PhotoStrip } from '../photos/PhotoStrip';

import { ItemHeading } from './ItemHeading';

function ReadOnlyBanner(): ReactElement {
  return (
    <Banner
      tone="primary"
      icon="lock-outline"
      title={t('editor.readOnly.title')}
      message={t('editor.readOnly.message')}
    />
  );
}

interface ReadOnlyItemProps {
  item: ChecklistItem;
  index: number;
  photos: Photo[] | undefined;
}

function ReadOnlyItem({ item, index, photos }: ReadOnlyItemProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const result = item.result ?? 'unanswered';
  const pill = <Pill {...RESULT_APPEARANCES[result]} label={t(`labels.itemResult.${result}`)} />;
  return (
    <Card>
      <ItemHeading index={index} text={item.text} result={item.result}>
        {!hasLargeText && pill}
      </ItemHeading>
      {hasLargeText && <View style={styles.stackedPill}>{pill}</View>}
      {item.note !== null && <Text color="textSecondary">{item.note}</Text>}
      {photos && (
        <PhotoStrip inspectionId={item.inspectionId} itemId={item.id} photos={photos} isReadOnly />
      )}
    </Card>
  );
}

export function ReadOnlyChecklist({ record }: { record: InspectionRecord }): ReactElement {
  const { items, photos } = record;
  const photosByItemId = groupBy(photos, (photo) => photo.itemId);

  if (items.length === 0) {
    return (
      <ScrollContent>
        <ReadOnlyBanner />
        <EmptyState
          icon="playlist-remove"
          tone="neutral"
          title={t('editor.emptyChecklist.readOnlyTitle')}
          message={t('editor.emptyChecklist.readOnlyMessage')}
        />
      </ScrollContent>
    );
  }
  return (
    <List
      data={items}
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponent={
        <>
          <ReadOnlyBanner />
          <CardGap />
        </>
      }
      renderItem={({ item, index }) => (
        <ReadOnlyItem item={item} index={index} photos={photosByItemId.get(item.id)} />
      )}
    />
  );
}

function ReadOnlyField({ label, value }: { label: string; value: string | null }): ReactElement {
  return (
    <View>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text color={value === null ? 'textSecondary' : 'text'}>
        {value ?? t('editor.notEntered')}
      </Text>
    </View>
  );
}

export function ReadOnlyDetails({ record }: { record: InspectionRecord }): ReactElement {
  const { inspection } = record;
  const { inspectionDate, expiryDate, overallResult } = inspection;
  const { region } = record.property;
  return (
    <ScrollContent>
      <ReadOnlyBanner />
      <Card>
        <ReadOnlyField label={t('labels.field.inspector')} value={inspection.inspectorName} />
        <ReadOnlyField label={t('labels.field.company')} value={inspection.inspectorCompany} />
        <ReadOnlyField
          label={getRegistrationLabel(inspection.type, region)}
          value={inspection.inspectorRegNo}
        />
      </Card>
      <Card>
        <ReadOnlyField label={t('labels.field.certificateRef')} value={inspection.certificateRef} />
        <ReadOnlyField
          label={t('labels.field.inspectionDate')}
          value={formatDate(inspectionDate, region)}
        />
        <ReadOnlyField
          label={t('labels.field.expiryDate')}
          value={expiryDate && formatDate(expiryDate, region)}
        />
        <ReadOnlyField
          label={t('labels.field.overallResult')}
          value={overallResult && t(`labels.overallResult.${overallResult}`)}
        />
        <ReadOnlyField label={t('labels.field.notes')} value={inspection.notes} />
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  stackedPill: { alignSelf: 'flex-start' },
});
