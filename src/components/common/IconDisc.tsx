import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { useTintStyles } from '../../theme/colorStyles';
import { radius } from '../../theme/metrics';

import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'primary', size = 40 }: IconDiscProps): ReactElement {
  const tintStyles = useTintStyles();
  return (
    <View style={[styles.disc, tintStyles[tone], { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
