import {useSession} from '../../src/stores/auth/sessionStore';
import {useSignIn} from '../../src/stores/auth/signInStore';
import {setStage} from '../faults/simulation/stage';
import {finish, pass} from '../faults/simulation/time';

const POLL = '/login/oauth/access_token';

test('each “slow down” adds five seconds, or takes the longer interval that GitHub names', async () => {
  const {github, phone, network} = await setStage();
  const {app} = phone.account;
  network.fateOf = () => ({upMs: 0, downMs: 0});
  await finish(useSession.of(app).getState().signOut());
  github.fail(POLL, {status: 200, body: {error: 'slow_down'}});
  github.fail(POLL, {status: 200, body: {error: 'slow_down', interval: 20}});

  const ended = useSignIn.of(app).getState().start();
  await pass(1_000);
  github.approveDevice();
  await finish(ended);

  const [code, ...polls] = github.requestsFor(/^\/login\//);
  expect(
    polls.map(({startedAt}) =>
      Math.round((startedAt - code.startedAt) / 1_000),
    ),
  ).toEqual([5, 15, 35]);
  expect(useSession.of(app).getState().status).toBe('signedIn');
});
