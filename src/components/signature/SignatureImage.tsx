import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Signature } from '../../domain/signature';
import { getSignatureViewBox } from '../../domain/signaturePath';
import { t } from '../../i18n/translate';

import { StrokesSvg } from './StrokesSvg';

/** A saved signature, cropped to its strokes and centered in the available width. */
export function SignatureImage({ signature }: { signature: Signature }): ReactElement {
  return (
    <View accessible role="img" aria-label={t('signature.imageLabel')} style={styles.image}>
      <StrokesSvg strokes={signature.strokes} viewBox={getSignatureViewBox(signature)} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { alignSelf: 'stretch', height: 110 },
});
