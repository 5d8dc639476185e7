import type { HapticFeedback, System } from '../../src/device/system';

export class FakeSystem implements System {
  readonly appVersion = '1.0.0';
  regionCode: string | null = 'GB';
  appearance = 'system';
  isSplashScreenVisible = true;
  settingsOpenCount = 0;
  readonly haptics: HapticFeedback[] = [];
  readonly openedLinks: string[] = [];
  readonly loggedErrors: { context: string; error: unknown }[] = [];

  private idCount = 0;

  createId(): string {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  }

  getRegionCode(): string | null {
    return this.regionCode;
  }

  playHaptic(feedback: HapticFeedback): void {
    this.haptics.push(feedback);
  }

  async openLink(url: string): Promise<void> {
    this.openedLinks.push(url);
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  setAppearance(appearance: string): void {
    this.appearance = appearance;
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  logError(context: string, error: unknown): void {
    this.loggedErrors.push({ context, error });
  }
}
