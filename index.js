/** The phone's entry point. It hands the native adapters to the app. */
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeDevice } from './src/device/native/createNativeDevice';
import { createHttpApiClient } from './src/services/api/httpApiClient';

// Babel inlines both variables. A release build fails without an HTTPS address.
const apiUrl = process.env.PUTLOG_API_URL ?? 'http://localhost:8000';
const hasGoogleMapsKey = Boolean(process.env.PUTLOG_GOOGLE_MAPS_KEY);

const device = createNativeDevice({ hasGoogleMapsKey });
const apiClient = createHttpApiClient(apiUrl.replace(/\/$/, ''), device.files);

AppRegistry.registerComponent(appName, () => () => createElement(App, { device, apiClient }));
