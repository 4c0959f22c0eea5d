import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/adapters/createDeviceServices';
import { unavailableBilling } from './src/adapters/unavailableBilling';

// A release passes the store's adapter in place of unavailableBilling.
const services = createDeviceServices({ billing: unavailableBilling });

registerRootComponent(() => createElement(App, { services }));
