export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface System {
  readonly appVersion: string;
  createId(): string;
  /** The ISO 3166 code of the device's locale. */
  getRegionCode(): string | null;
  playHaptic(feedback: HapticFeedback): void;
  /** Opens a `tel:` or `mailto:` link. Rejects with `linkUnsupported`. */
  openLink(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Applies the appearance setting to native views, such as the keyboard and pickers. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  hideSplashScreen(): void;
  /** Writes to the device's log. Nothing leaves the device. */
  logError(context: string, error: unknown): void;
}
