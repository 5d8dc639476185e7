import { type ReactElement, useCallback, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { addStroke, type Drawing, type Size, type Stroke } from '../../domain/signature';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { t } from '../../i18n/translate';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Text } from '../common/Text';

import { StrokeInput } from './StrokeInput';
import { StrokesSvg } from './StrokesSvg';

const PREFERRED_SIZE = { width: 330, height: 240 };
// The window width, at the default text size, below which the pad leaves its siblings no room.
const MIN_FULL_HEIGHT_WINDOW_WIDTH = 180;

interface SignaturePadProps {
  drawing: Drawing | null;
  /** A state setter. */
  onChange: (update: (drawing: Drawing | null) => Drawing) => void;
}

export function SignaturePad({ drawing, onChange }: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const isShort = useIsCompactLayout(MIN_FULL_HEIGHT_WINDOW_WIDTH);
  const [padSize, setPadSize] = useState<Size>(PREFERRED_SIZE);
  const endStroke = useCallback(
    (stroke: Stroke) => onChange((current) => addStroke(current, stroke, padSize)),
    [onChange, padSize],
  );

  function measurePad(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    setPadSize({ width, height });
  }

  return (
    <View style={[styles.frame, isShort && styles.shortFrame]}>
      <View
        accessible
        role="img"
        aria-label={drawing ? t('signature.pad.drawnLabel') : t('signature.pad.emptyLabel')}
        accessibilityHint={t('signature.pad.hint')}
        onLayout={measurePad}
        style={styles.pad}
      >
        <View style={styles.baseline}>
          <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {t('signature.pad.instruction')}
          </Text>
        </View>
        {drawing && (
          <StrokesSvg
            strokes={drawing.strokes}
            viewBox={`0 0 ${drawing.canvasWidth} ${drawing.canvasHeight}`}
          />
        )}
        <StrokeInput onStrokeEnd={endStroke} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    height: PREFERRED_SIZE.height,
    minHeight: 160,
    // Shrinks to its minimum before its siblings shrink at all.
    flexShrink: 1000,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  shortFrame: { minHeight: 112 },
  pad: { flex: 1, justifyContent: 'flex-end' },
  baseline: {
    margin: spacing.md,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
