import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {billingWithoutStore} from './src/native/billing';
import {deviceServices} from './src/native/deviceServices';

const services = {
  ...deviceServices,
  // Inlined by babel.config.js.
  addresses: {
    clientId: process.env.LANEWAY_CLIENT_ID,
    githubUrl: process.env.LANEWAY_GITHUB_URL,
    serviceUrl: process.env.LANEWAY_SERVICE_URL,
  },
  billing: billingWithoutStore,
};

if (!services.addresses.clientId) {
  throw new Error('Set LANEWAY_CLIENT_ID in .env, then restart Metro.');
}

const Laneway = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Laneway);
