import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InspectionRecord } from '../../domain/records';
import type { Drawing } from '../../domain/signature';
import { useAction } from '../../hooks/useAction';
import { useEditorWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import { setSignature } from '../../services/signature';
import { readableColumn, spacing } from '../../theme/metrics';
import { Card } from '../common/Card';
import { ScrollContent } from '../common/ScrollContent';

import { SavedSignatureCard } from './SavedSignatureCard';
import { SignatureButtons } from './SignatureButtons';
import { SignaturePad } from './SignaturePad';
import { SigningStatement } from './SigningStatement';

interface SignatureTabProps {
  record: InspectionRecord;
  onUnsavedChange: (hasUnsavedStrokes: boolean) => void;
}

/** Holds the unsaved strokes, so it must stay mounted. It must not be inside a scroll view. */
export function SignatureTab({ record, onUnsavedChange }: SignatureTabProps): ReactElement {
  const dialogs = useDialogs();
  const writeSignature = useEditorWrite(setSignature);
  const [drawing, setDrawing] = useState<Drawing | null>(null);
  // The saved signature stays until its replacement is saved.
  const [isReplacing, setIsReplacing] = useState(false);
  const { id: inspectionId, signature } = record.inspection;

  const hasUnsavedStrokes = drawing !== null;
  useEffect(() => onUnsavedChange(hasUnsavedStrokes), [hasUnsavedStrokes, onUnsavedChange]);

  const save = useAction(async () => {
    if (!drawing) {
      dialogs.showNotice(t('signature.nothingDrawn'));
      return;
    }
    await writeSignature({ inspectionId, drawing });
    setDrawing(null);
    setIsReplacing(false);
    dialogs.showSuccess(t('signature.saved'));
  });

  if (signature && !isReplacing) {
    return (
      <ScrollContent>
        <SavedSignatureCard
          record={record}
          signature={signature}
          onSignAgain={() => setIsReplacing(true)}
        />
      </ScrollContent>
    );
  }

  const cancelButton = { label: t('common.cancel'), onPress: () => setIsReplacing(false) };
  const clearButton = { label: t('signature.clear'), onPress: () => setDrawing(null) };
  return (
    <View style={styles.tab}>
      <Card style={styles.card}>
        <SigningStatement record={record} />
        <SignaturePad drawing={drawing} onChange={setDrawing} />
        <SignatureButtons
          secondary={isReplacing && !drawing ? cancelButton : clearButton}
          primary={{ label: t('common.save'), isLoading: save.isRunning, onPress: save.run }}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { ...readableColumn, flex: 1, padding: spacing.lg },
  card: { flexShrink: 1 },
});
