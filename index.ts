import { registerRootComponent } from 'expo';
import { createElement, type ReactNode } from 'react';

import { createDeviceServices } from '@/device/create-device-services';
import { Root } from '@/root';

const services = createDeviceServices();

function App(): ReactNode {
  return createElement(Root, { services });
}

registerRootComponent(App);
