import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Button } from '../common/Button';

interface SignatureButtonsProps {
  secondary: ComponentProps<typeof Button>;
  primary: ComponentProps<typeof Button>;
}

export function SignatureButtons({ secondary, primary }: SignatureButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button variant="tonal" {...secondary} style={styles.button} />
      <Button {...primary} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
