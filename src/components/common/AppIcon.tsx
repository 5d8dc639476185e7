import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import iconAsset from '../../../assets/icon.png';

export function AppIcon(): ReactElement {
  return <Image source={iconAsset} aria-hidden alt="" style={styles.icon} />;
}

const styles = StyleSheet.create({
  icon: { width: 84, height: 84, borderRadius: 20 },
});
