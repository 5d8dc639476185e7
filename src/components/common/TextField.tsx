import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type Ref, useContext } from 'react';
import type { TextInput as NativeTextInput, TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { IsInertContext } from '../../providers/inertContext';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { typography } from '../../theme/typography';

import { Field, type FieldProps } from './Field';

type InputProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'inputMode'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
  | 'submitBehavior'
>;

export interface TextFieldProps extends FieldProps, InputProps {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  /** Keeps a bottom sheet above the keyboard. */
  isInSheet?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isInSheet = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const isInert = useContext(IsInertContext);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <TextInput
        {...inputProps}
        mode="outlined"
        dense
        editable={!isInert}
        accessibilityLabel={label}
        error={error !== undefined}
        maxFontSizeMultiplier={2}
        style={styles.input}
        outlineStyle={styles.outline}
        contentStyle={[styles.content, inputProps.multiline && styles.multiline]}
        render={isInSheet ? (props) => <BottomSheetTextInput {...props} /> : undefined}
      />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: { fontSize: typography.body.fontSize, backgroundColor: colors.surface },
  outline: { borderRadius: radius.field },
  content: { minHeight: 46, paddingLeft: spacing.md, paddingRight: spacing.md },
  multiline: { minHeight: 68, paddingTop: spacing.md, paddingBottom: spacing.md },
}));
