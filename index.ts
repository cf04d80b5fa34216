import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createCrashlyticsReporter } from '@/services/device/crashlyticsReporter';
import { createDeviceServices } from '@/services/device/deviceServices';

void preventAutoHideAsync();

const services = createDeviceServices(createCrashlyticsReporter());

registerRootComponent(() => createElement(App, { services }));
