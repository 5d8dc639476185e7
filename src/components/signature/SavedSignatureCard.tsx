import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { InspectionRecord } from '../../domain/records';
import type { Signature } from '../../domain/signature';
import { useAction } from '../../hooks/useAction';
import { useEditorWrite } from '../../hooks/useWrite';
import { formatDate } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import { setSignature } from '../../services/signature';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { RowContent } from '../common/Row';

import { SignatureButtons } from './SignatureButtons';
import { SignatureImage } from './SignatureImage';

interface SavedSignatureCardProps {
  record: InspectionRecord;
  signature: Signature;
  onSignAgain: () => void;
}

export function SavedSignatureCard({
  record: { inspection, property },
  signature,
  onSignAgain,
}: SavedSignatureCardProps): ReactElement {
  const styles = useStyles();
  const dialogs = useDialogs();
  const writeSignature = useEditorWrite(setSignature);
  const isEdited = inspection.editedAfterSigningAt !== null;

  const remove = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: t('signature.removal.title'),
      message: t('signature.removal.message'),
      confirmLabel: t('signature.removal.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writeSignature({ inspectionId: inspection.id, drawing: null });
    dialogs.showSuccess(t('signature.removal.done'));
  });

  return (
    <Card>
      <RowContent
        icon="check-decagram"
        tone="success"
        title={t('signature.signedTitle')}
        subtitle={formatDate(signature.signedAt, property.region, 'withTime')}
      />
      <View style={styles.frame}>
        <SignatureImage signature={signature} />
      </View>
      {isEdited && (
        <Banner
          tone="warning"
          icon="pencil-outline"
          title={t('signature.edited.title')}
          message={t('signature.edited.message')}
        />
      )}
      <SignatureButtons
        secondary={{ label: t('signature.removal.action'), tone: 'danger', onPress: remove.run }}
        primary={{
          label: t('signature.signAgain'),
          variant: isEdited ? 'filled' : 'tonal',
          onPress: onSignAgain,
        }}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
  },
}));
