import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createExpoDevice } from './src/device/expo/expoDevice';
import { installPolyfills } from './src/device/expo/polyfills';

installPolyfills();

// The app hides the splash screen once the database is open.
void preventAutoHideAsync();

const device = createExpoDevice();

registerRootComponent(() => createElement(App, { device }));
