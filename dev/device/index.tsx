import {useEffect, useState} from 'react';
import {AppRegistry, DevSettings} from 'react-native';
import {App} from '../../App';
import {name} from '../../app.json';
import {deviceServices} from '../../src/native/deviceServices';
import type {Services} from '../../src/native/services';
import {createFakeBilling, STORE_BEHAVIOURS} from '../billing/fakeBilling';
import {fetchAddresses} from './devServer';

const billing = createFakeBilling(deviceServices.keyValueStore);

for (const behaviour of STORE_BEHAVIOURS) {
  DevSettings.addMenuItem(`Fake store: ${behaviour}`, () =>
    billing.behave(behaviour),
  );
}

function LanewayWithStandIns() {
  const [services, setServices] = useState<Services>();
  useEffect(() => {
    fetchAddresses().then(
      addresses => setServices({...deviceServices, addresses, billing}),
      console.error,
    );
  }, []);
  return services && <App services={services} />;
}

AppRegistry.registerComponent(name, () => LanewayWithStandIns);
