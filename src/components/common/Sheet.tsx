import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import { t } from '../../i18n/translate';
import { radius, readableColumn, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: 220 };
const UNMOUNT_DELAY_MS = 2 * ANIMATION_CONFIG.duration;

function Backdrop(props: BottomSheetBackdropProps & { pressBehavior?: 'none' }): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel={t('common.cancel')}
      accessibilityHint={null}
    />
  );
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} pressBehavior="none" />;
}

interface SheetProps extends PropsWithChildren {
  title: string;
  hasInput: boolean;
  /** Becomes false once, which slides the sheet out. */
  isOpen: boolean;
  onDismiss: () => void;
  /** Called when the sheet has left the screen. */
  onClosed: () => void;
}

/** Rendered by `DialogProvider`. Open one with `useDialogs`. */
export function Sheet({
  title,
  hasInput,
  isOpen,
  onDismiss,
  onClosed,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  useAnnouncement(title);
  useBackHandler(isOpen ? onDismiss : null);

  // The keyboard hiding would cancel `close`, and neither method reports back before layout.
  const reportClosed = useEffectEvent(onClosed);
  useEffect(() => {
    if (isOpen) return;
    sheetRef.current?.forceClose();
    const timer = setTimeout(() => reportClosed(), UNMOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        // An accessible container would hide its content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose={!hasInput}
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.xl}
        handleComponent={null}
        backgroundComponent={null}
        backdropComponent={hasInput ? InertBackdrop : Backdrop}
        style={styles.sheet}
        onClose={onDismiss}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            <View style={styles.header}>
              <Text variant="title" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  closing: { pointerEvents: 'none' },
  sheet: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
  },
  content: {
    ...readableColumn,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
}));
