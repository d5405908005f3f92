import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createNativeServices } from './services/native/createNativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API server');

const services = createNativeServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
