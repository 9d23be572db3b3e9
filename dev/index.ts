import './preview/disablePerformanceTracks';
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { installBrowserPolyfills } from './preview/browser';
import { launchPreview } from './preview/launchPreview';
import { PreviewRoot } from './preview/PreviewRoot';

if (Platform.OS === 'web') installBrowserPolyfills();

const launch = launchPreview(globalThis.previewTestOptions);
globalThis.previewLaunch = launch;

registerRootComponent(() => createElement(PreviewRoot, { launch }));
