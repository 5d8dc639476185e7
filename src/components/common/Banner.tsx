import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { useTintStyles } from '../../theme/colorStyles';
import { radius, spacing } from '../../theme/metrics';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// Scaled with the text. The action moves to a line of its own when it would leave less.
const MIN_CONTENT_WIDTH = 190;

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  const tintStyles = useTintStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.banner, tintStyles[tone]]}>
      <View style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
        <Icon name={icon} color={tone} />
        <View style={styles.text}>
          <Text variant="action" color={tone}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="secondary" color={tone}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && <Button variant="link" tone={tone} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    flexGrow: 1,
    flexShrink: 1,
  },
  text: { flex: 1 },
});
