import {startGitHub} from '../../dev/github';
import {startServiceStandIn} from '../../dev/service/standIn';
import {
  useConnection,
  useRules,
  useSubscription,
} from '../../src/stores/automation';
import {linkLoaderOf} from '../../src/stores/automation/link';
import {launch, stopAfterTest} from '../support/app';
import {createDevice} from '../support/device';

export const storesOf = ({account}) => ({
  connection: () => useConnection.of(account).getState(),
  subscription: () => useSubscription.of(account).getState(),
  rules: () => useRules.of(account).getState(),
  link: () => linkLoaderOf(account).state().data,
  refresh: () => linkLoaderOf(account).load('pull'),
});

/** A signed-in phone whose owner approves whatever its browser shows. */
export async function withService() {
  const github = stopAfterTest(await startGitHub({sample: false}));
  const service = stopAfterTest(await startServiceStandIn(github));
  const device = createDevice(github, {serviceUrl: service.url});
  device.browser.open.mockImplementation(url => fetch(github.authorize(url)));
  const phone = await launch(github, device);
  await phone.signIn();
  return {github, service, device, phone, ...storesOf(phone)};
}

export async function connected() {
  const setUp = await withService();
  Object.assign(setUp.service.link, {
    connected: true,
    entitlement: {automation: true},
  });
  await setUp.connection().connect();
  return setUp;
}
