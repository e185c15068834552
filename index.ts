import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';
import { createDeviceServices } from '@/services/device';
import { requireHttpsUrl } from '@/services/device/api-transport';

const services = createDeviceServices(requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { services }));
