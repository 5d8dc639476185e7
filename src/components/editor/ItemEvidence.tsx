import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { findNoteError } from '../../domain/draftContent';
import type { Photo } from '../../domain/photo';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { t } from '../../i18n/translate';
import type { DraftStore } from '../../services/draftStore';
import { spacing } from '../../theme/metrics';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';
import { AddPhotoButton } from '../photos/AddPhotoButton';
import { PhotoStrip } from '../photos/PhotoStrip';

interface ItemEvidenceProps {
  store: DraftStore;
  itemId: string;
  text: string;
  note: string | null;
  photos: Photo[] | undefined;
  /** A failed item shows its note field without being asked. */
  hasFailed: boolean;
}

/** An item's note and photos, or the links that add them. */
export function ItemEvidence({
  store,
  itemId,
  text,
  note,
  photos,
  hasFailed,
}: ItemEvidenceProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const [isNoteRequested, setIsNoteRequested] = useState(false);
  // The tapped result shows first, and the field follows.
  const isNotePrompted = useDeferredValue(hasFailed);
  const isNoteShown = isNoteRequested || note !== null || isNotePrompted;
  const photoTarget = { inspectionId: store.inspectionId, itemId };

  return (
    <>
      {isNoteShown && (
        <TextField
          label={t('editor.noteLabel', { text })}
          isLabelHidden
          placeholder={t('editor.notePlaceholder')}
          multiline
          autoFocus={isNoteRequested}
          value={note ?? ''}
          error={findNoteError(note)}
          onChangeText={(value) => store.typeNote(itemId, value)}
          onBlur={() => void store.save()}
        />
      )}
      {photos && <PhotoStrip {...photoTarget} photos={photos} isReadOnly={false} />}
      {(!isNoteShown || !photos) && (
        <View style={[styles.links, !hasLargeText && styles.overlapping]}>
          {!isNoteShown && (
            <Button
              variant="link"
              icon="note-plus-outline"
              label={t('editor.addNote')}
              onPress={() => setIsNoteRequested(true)}
            />
          )}
          {!photos && <AddPhotoButton {...photoTarget} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginLeft: -spacing.xs,
  },
  // The touch targets overlap the card's gap and padding, unless their text fills them.
  overlapping: { marginVertical: -10 },
});
