/** A meaning, shown as a text color on a tint. Each text color reaches 4.5:1 on its tint. */
export type Tone = 'primary' | 'danger' | 'warning' | 'success' | 'neutral';

export interface Colors {
  background: string;
  surface: string;
  text: string;
  textSecondary: string;
  /** Text on a surface that is filled with a tone's color. */
  textOnTone: string;
  border: string;
  divider: string;
  header: string;
  headerText: string;
  headerTextSecondary: string;
  chart: string;
  pressed: string;
  scrim: string;
  inverseSurface: string;
  inverseText: string;
  inversePrimary: string;
  signatureInk: string;
  tones: Record<Tone, { color: string; tint: string }>;
}

export const lightColors: Colors = {
  background: '#f5f5f5',
  surface: '#ffffff',
  text: '#262626',
  textSecondary: '#595959',
  textOnTone: '#ffffff',
  border: '#d9d9d9',
  divider: '#f0f0f0',
  header: '#0958d9',
  headerText: '#ffffff',
  headerTextSecondary: '#d6e8ff',
  chart: '#1677ff',
  pressed: 'rgba(0, 0, 0, 0.1)',
  scrim: '#000000',
  inverseSurface: '#262626',
  inverseText: '#ffffff',
  inversePrimary: '#91caff',
  signatureInk: '#10239e',
  tones: {
    primary: { color: '#0958d9', tint: '#e6f4ff' },
    danger: { color: '#cf1322', tint: '#fff1f0' },
    warning: { color: '#ad4e00', tint: '#fff7e6' },
    success: { color: '#237804', tint: '#f0fae6' },
    neutral: { color: '#595959', tint: '#f0f0f0' },
  },
};

export const darkColors: Colors = {
  background: '#000000',
  surface: '#1f1f1f',
  text: '#ffffff',
  textSecondary: '#a6a6a6',
  textOnTone: '#000000',
  border: '#434343',
  divider: '#303030',
  header: '#112545',
  headerText: '#ffffff',
  headerTextSecondary: '#d6e8ff',
  chart: '#1677ff',
  pressed: 'rgba(255, 255, 255, 0.14)',
  scrim: '#000000',
  inverseSurface: '#f0f0f0',
  inverseText: '#262626',
  inversePrimary: '#0958d9',
  signatureInk: '#b7dcfa',
  tones: {
    primary: { color: '#65a9f3', tint: '#111d2c' },
    danger: { color: '#f37370', tint: '#2a1215' },
    warning: { color: '#f3b765', tint: '#2b1d11' },
    success: { color: '#8fd460', tint: '#162312' },
    neutral: { color: '#a6a6a6', tint: '#303030' },
  },
};
