import { type ReactElement, type Ref, useContext } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterHeightContext, HasFooterContext } from '../../providers/footerContext';
import { readableColumn, spacing } from '../../theme/metrics';

function useContentProps(): ScrollViewProps {
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(HasFooterContext) ? 0 : insets.bottom;
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { paddingBottom: bottomInset + spacing.lg }],
  };
}

interface ScrollContentProps extends Pick<ScrollViewProps, 'children' | 'keyboardDismissMode'> {
  ref?: Ref<ScrollView>;
}

/** Stacks its children in a padded column. With text inputs, use `FormContent`. */
export function ScrollContent(props: ScrollContentProps): ReactElement {
  return <ScrollView {...useContentProps()} {...props} />;
}

interface InputScrollViewProps extends ScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps the focused input above the keyboard and the screen's footer. */
export function InputScrollView(props: InputScrollViewProps): ReactElement {
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={footerHeight + spacing.xxl}
      // Scrolling back would override a drag, or the scroll to an error, that closed the keyboard.
      disableScrollOnKeyboardHide
    />
  );
}

/** `ScrollContent` for text inputs. */
export function FormContent(props: Pick<InputScrollViewProps, 'children' | 'ref'>): ReactElement {
  return <InputScrollView {...useContentProps()} {...props} />;
}

const styles = StyleSheet.create({
  content: { ...readableColumn, flexGrow: 1, padding: spacing.lg, gap: spacing.md },
});
