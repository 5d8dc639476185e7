// The browser preview: the whole app on a fake device. `?data=` chooses the starting records.
import '@expo/metro-runtime';
import './coveredScreens.css';

import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { App } from '../../src/App';
import type { FakeDevice } from '../fakes/fakeDevice';

import { createPreviewDevice } from './previewDevice';
import { PreviewFrame } from './PreviewFrame';
import { seedPreview } from './seedPreview';

declare global {
  interface Window {
    /** Lets browser tests inspect and configure the fakes. */
    previewDevice: FakeDevice;
    /** Set by a browser test to configure the fakes after seeding and before launch. */
    beforePreviewLaunch?: (device: FakeDevice) => Promise<void> | void;
  }
}

// react-native-web lacks this function, which a sheet's input calls on blur to track the keyboard.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

async function startPreview(): Promise<void> {
  const device = createPreviewDevice();
  window.previewDevice = device;
  await seedPreview(device, new URLSearchParams(location.search).get('data'));
  await window.beforePreviewLaunch?.(device);
  performance.mark('launch');
  registerRootComponent(() => (
    <PreviewFrame device={device}>
      <App device={device} />
    </PreviewFrame>
  ));
}

void startPreview();
