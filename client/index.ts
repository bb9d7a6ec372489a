import './cryptoPolyfill';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createDeviceServices, readAppConfig } from './services/device';

const services = createDeviceServices(readAppConfig());

registerRootComponent(() => createElement(App, { services }));
