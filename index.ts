import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { deviceAdapters } from './src/device/deviceAdapters';
import { logFailure } from './src/device/logFailure';
import { createMapboxMapView } from './src/device/mapbox/createMapboxMapView';
import { createServices } from './src/services/createServices';

logFailure('Holding the splash screen', preventAutoHideAsync());

// Created at module scope, so that the recorder receives fixes in a launch that renders nothing.
const services = createServices(deviceAdapters);
const MapView = createMapboxMapView(Constants.expoConfig?.extra?.mapboxAccessToken);

registerRootComponent(() => createElement(App, { services, MapView }));
