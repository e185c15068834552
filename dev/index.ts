import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/app';
import type { Services } from '@/services';
import { createDeviceServices } from '@/services/device';

import { createFakeBilling } from './fakes/billing';
import { createFakeDevice } from './fakes/device';
import { getServerUrl } from './server-url';

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
const deviceServices = createDeviceServices(getServerUrl(metroHostname));
const services: Services = {
  ...deviceServices,
  billing: createFakeBilling(createFakeDevice(), deviceServices.generateUuid),
};

registerRootComponent(() => createElement(App, { services }));
