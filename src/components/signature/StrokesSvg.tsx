import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Stroke } from '../../domain/signature';
import { createSignaturePath, SIGNATURE_STROKE_WIDTH } from '../../domain/signaturePath';
import { useTheme } from '../../theme/theme';

interface StrokesSvgProps {
  strokes: readonly Stroke[];
  /** Without it, the strokes are in the parent's coordinates. */
  viewBox?: string;
}

/** Covers its parent, and ignores touches. */
export function StrokesSvg({ strokes, viewBox }: StrokesSvgProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <Path
          d={createSignaturePath(strokes)}
          fill="none"
          stroke={colors.signatureInk}
          strokeWidth={SIGNATURE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
