import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemActionsButton } from './ItemActionsButton';
import { requestItemEdit } from './itemDialogs';
import { ItemHeading } from './ItemHeading';
import { PreviousAnswer } from './PreviousAnswer';
import { moveItem, renumberItems, updateItem } from '../../domain/checklistEdits';
import type { ChecklistItem, ItemResult } from '../../domain/checklistItem';
import { findNoteError } from '../../domain/draftContent';
import type { Photo } from '../../domain/photo';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import type { DraftStore } from '../../services/draftStore';
import { spacing } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldError } from '../common/Field';
import { ResultButtons, type ResultOption } from '../common/ResultButtons';
import { TextField } from '../common/TextField';
import { AddPhotoButton } from '../photos/AddPhotoButton';
import { PhotoStrip } from '../photos/PhotoStrip';

const RESULT_OPTIONS: ResultOption<ItemResult>[] = [
  { value: 'pass', label: t('labels.itemResult.pass'), tone: 'success', icon: 'check' },
  { value: 'fail', label: t('labels.itemResult.fail'), tone: 'danger', icon: 'close' },
  { value: 'na', label: t('labels.itemResult.na'), tone: 'neutral' },
];

interface ChecklistItemCardProps {
  store: DraftStore;
  item: ChecklistItem;
  index: number;
  photos: Photo[] | undefined;
  previousItem: ChecklistItem | undefined;
  /** True for the item at which "Mark complete" stopped. */
  isResultRequired: boolean;
}

export const ChecklistItemCard = memo(function ChecklistItemCard({
  store,
  item,
  index,
  photos,
  previousItem,
  isResultRequired,
}: ChecklistItemCardProps): ReactElement {
  const dialogs = useDialogs();
  const [isNoteRequested, setIsNoteRequested] = useState(false);
  const { id, inspectionId, text, result, note } = item;
  const isNoteShown = isNoteRequested || note !== null || result === 'fail';

  async function editItem(): Promise<void> {
    const itemCount = store.getState().items.length;
    const photoCount = photos?.length;
    const edit = await requestItemEdit(dialogs, { text, index, itemCount, photoCount });
    if (edit?.kind === 'rename') {
      store.changeItems((items) => updateItem(items, id, { text: edit.text }));
    } else if (edit?.kind === 'move') {
      store.changeItems((items) => renumberItems(moveItem(items, index, edit.toIndex)));
    } else if (edit?.kind === 'delete') {
      await store.deleteItem(item);
    }
  }

  return (
    <Card style={styles.card}>
      <ItemHeading item={item} index={index}>
        <View style={styles.actionsButton}>
          <ItemActionsButton text={text} onPress={() => void editItem().catch(dialogs.showError)} />
        </View>
      </ItemHeading>
      <ResultButtons
        label={text}
        options={RESULT_OPTIONS}
        value={result}
        onChange={(value) => store.changeItems((items) => updateItem(items, id, { result: value }))}
      />
      {isResultRequired && result === null && (
        <FieldError message={t('editor.errors.resultRequired')} />
      )}
      {previousItem && <PreviousAnswer item={previousItem} />}
      {isNoteShown && (
        <TextField
          label={t('editor.noteLabel', { text })}
          isLabelHidden
          placeholder={t('editor.notePlaceholder')}
          multiline
          autoFocus={isNoteRequested}
          value={note ?? ''}
          error={findNoteError(note)}
          onChangeText={(value) => store.typeNote(id, value)}
          onBlur={() => void store.save()}
        />
      )}
      {photos && (
        <PhotoStrip inspectionId={inspectionId} itemId={id} photos={photos} isReadOnly={false} />
      )}
      {(!isNoteShown || !photos) && (
        <View style={styles.links}>
          {!isNoteShown && (
            <Button
              variant="link"
              icon="note-plus-outline"
              label={t('editor.addNote')}
              onPress={() => setIsNoteRequested(true)}
            />
          )}
          {!photos && <AddPhotoButton inspectionId={inspectionId} itemId={id} />}
        </View>
      )}
    </Card>
  );
});

// The negative margins let the touch targets overlap the card's padding.
const styles = StyleSheet.create({
  card: { gap: 10 },
  actionsButton: { margin: -spacing.sm, marginRight: -spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginVertical: -10,
    marginLeft: -spacing.xs,
  },
});
