import { useState } from 'react';

import { App } from '../App';
import { createDeviceServices } from '../src/adapters/createDeviceServices';
import { createFakeBilling } from './fakeBilling';

/** The app on real hardware, with the fake store so that every test can be unlocked. */
export function PhoneApp() {
  const [services] = useState(() => createDeviceServices({ billing: createFakeBilling(Date.now) }));
  return <App services={services} />;
}
