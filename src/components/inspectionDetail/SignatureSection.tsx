import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { InspectionRecord } from '../../domain/records';
import { formatDate, joinParts } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { Card, RowCard } from '../common/Card';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { SignatureImage } from '../signature/SignatureImage';

export function SignatureSection({ record }: { record: InspectionRecord }): ReactElement {
  const navigation = useNavigation();
  const { id, signature, inspectorName, editedAfterSigningAt } = record.inspection;

  if (signature === null) {
    return (
      <Section title={t('inspectionDetail.signature')}>
        <RowCard>
          <Row
            icon="draw"
            title={t('inspectionDetail.notSigned')}
            subtitle={t('inspectionDetail.addSignature')}
            onPress={() =>
              navigation.navigate('InspectionEdit', { inspectionId: id, tab: 'signature' })
            }
          />
        </RowCard>
      </Section>
    );
  }

  const date = formatDate(signature.signedAt, record.property.region);
  return (
    <Section title={t('inspectionDetail.signature')}>
      <Card style={styles.card}>
        <SignatureImage signature={signature} />
        <Text variant="secondary" color="textSecondary" style={styles.caption}>
          {joinParts([inspectorName, t('inspectionDetail.signed', { date })])}
        </Text>
        {editedAfterSigningAt !== null && (
          <Pill tone="warning" icon="pencil-outline" label={t('signature.edited.title')} />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  caption: { textAlign: 'center' },
});
