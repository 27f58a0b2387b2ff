// Hermes has no `crypto`; `uuid` needs this polyfill before its first call.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './app/App';
import { nativeServices } from './app/services/native/nativeServices';

function NativeApp() {
  return createElement(App, { services: nativeServices });
}

AppRegistry.registerComponent(appName, () => NativeApp);
