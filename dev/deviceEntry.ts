import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/deviceServices';

import { FakeCrashReporter } from './memory/fakeCrashReporter';

const services = createDeviceServices(new FakeCrashReporter());

registerRootComponent(() => createElement(App, { services }));
