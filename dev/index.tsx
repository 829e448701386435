import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../src/App';
import type * as DeviceServices from '../src/services/deviceServices';
import { createBrowserPreview } from './browser/browserPreview';

if (Platform.OS === 'web') {
  void createBrowserPreview().then((preview) => registerRootComponent(() => preview));
} else {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- expo-notifications logs a warning when a browser evaluates it.
  const deviceServices = require('../src/services/deviceServices') as typeof DeviceServices;
  const services = deviceServices.createDeviceServices();
  registerRootComponent(() => <App services={services} />);
}
