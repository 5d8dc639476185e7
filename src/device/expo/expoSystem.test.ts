import { notificationAsync, selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';

import { spyOnErrorLog } from '../../../test/nativeModules';

import { expoSystem } from './expoSystem';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
}));

beforeEach(() => jest.clearAllMocks());

test('reports the version of the app config', () => {
  expect(expoSystem.appVersion).toBe('1.2.3');
});

test.each(['GB', null])('reports the first locale’s region code %s', (regionCode) => {
  getLocales.mockReturnValue([{ regionCode }, { regionCode: 'US' }]);

  expect(expoSystem.getRegionCode()).toBe(regionCode);
});

test('plays the selection haptic', () => {
  expoSystem.playHaptic('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test.each(['success', 'warning', 'error'])('plays the %s haptic', (feedback) => {
  expoSystem.playHaptic(feedback);

  expect(notificationAsync).toHaveBeenCalledWith(feedback);
});

test('logs a failed haptic instead of rejecting', async () => {
  const errorLog = spyOnErrorLog();
  const error = new Error('No vibrator');
  selectionAsync.mockRejectedValueOnce(error);

  expoSystem.playHaptic('selection');
  await Promise.allSettled([selectionAsync.mock.results[0].value]);

  expect(errorLog).toHaveBeenCalledWith('Haptic failed: feedback=selection', error);
});

test('opens a link', async () => {
  await expoSystem.openLink('tel:02079460000');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:02079460000');
});

test('reports a link without a handler as linkUnsupported', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(expoSystem.openLink('tel:02079460000')).rejects.toHaveProperty(
    'code',
    'linkUnsupported',
  );
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('applies the appearance %s as the color scheme %s', (appearance, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  expoSystem.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(colorScheme);
});
