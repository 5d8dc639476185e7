import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  FooterHeightContext,
  HasFooterContext,
  ReportFooterHeightContext,
} from '../../providers/footerContext';
import { IsScreenOpeningContext } from '../../providers/screenOpeningContext';
import { readableColumn, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

function useReportFooterHeight(height: number): void {
  // The launch error screen has no navigation.
  const navigation = useContext(NavigationContext);
  const reportHeight = useContext(ReportFooterHeightContext);
  useEffect(() => {
    if (navigation?.isFocused()) reportHeight(height);
    return navigation?.addListener('focus', () => reportHeight(height));
  }, [navigation, reportHeight, height]);
}

interface ScreenProps {
  header: ReactNode;
  /** The primary action. It stays above the safe area and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function BodyAndFooter({ footer, children }: Omit<ScreenProps, 'header'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const footerHeight = footer ? measuredHeight : 0;
  useReportFooterHeight(footerHeight);
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <>
      <View style={[styles.body, sideInsets]}>
        <HasFooterContext value={Boolean(footer)}>
          <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
        </HasFooterContext>
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, sideInsets, { paddingBottom: insets.bottom }]}>
            <View
              style={styles.footerContent}
              onLayout={(event) => setMeasuredHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

/**
 * The frame of every screen. Its body is a `ScrollContent`, a `FormContent` or a list. A pushed
 * screen's body and footer mount after its header, so the screen's mount effects cannot reach them.
 */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const isOpening = useContext(IsScreenOpeningContext);
  return (
    <View style={styles.screen}>
      {header}
      {!isOpening && <BodyAndFooter footer={footer}>{children}</BodyAndFooter>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: {
    ...readableColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
