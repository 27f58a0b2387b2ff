// Hermes has no `crypto`; `uuid` needs this polyfill before its first call.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './app/App';
import { nativeServices } from './app/services/native/nativeServices';

// Metro defers an import until its first use. Loading the services here registers the notification
// handler even when Android starts the app in the background, where nothing renders.
const appProps = { services: nativeServices };

function NativeApp() {
  return createElement(App, appProps);
}

AppRegistry.registerComponent(appName, () => NativeApp);
