import axios, {AxiosError, CanceledError} from 'axios';
import {delay} from './time';

const smooth = () => ({upMs: 20, downMs: 20});

/**
 * Carries axios's requests to the stand-in on timers. `fateOf` gives each one's
 * travel times, a fault for the stand-in, and when the connection is cut.
 */
export function connect(github) {
  const underWay = new Set();
  const network = {
    isUp: true,
    fateOf: smooth,
    onArrival: () => {},
    onHandled: () => {},
    /** A refresh token works once, so losing its successor ends the session. */
    hasLostRenewal: false,
    /** What was sent still reaches GitHub, and nobody hears the replies. */
    abandon: () => underWay.clear(),
    cut: () => [...underWay].forEach(call => call.lose('ERR_NETWORK')),
  };
  let serial = 0;

  async function handle(config, {fault, afterApplying, sentAt}) {
    const id = String((serial += 1));
    if (fault) {
      github.fail(({headers}) => headers['x-call'] === id, fault, {
        afterApplying,
      });
    }
    let isDropped = false;
    network.onArrival(config);
    const reply = await github.fetch(
      new Request(axios.getUri(config), {
        method: config.method,
        headers: {...config.headers, 'user-agent': 'Laneway', 'x-call': id},
        body: config.data,
      }),
      {incoming: {socket: {end: () => (isDropped = true)}}},
    );
    network.onHandled(config, sentAt);
    return isDropped
      ? undefined
      : {
          status: reply.status,
          headers: Object.fromEntries(reply.headers),
          data: await reply.text(),
        };
  }

  axios.defaults.adapter = config =>
    new Promise((resolve, reject) => {
      const fate = {...smooth(), ...network.fateOf(config), sentAt: Date.now()};
      const isRenewal = config.url.endsWith('/access_token');
      network.hasLostRenewal ||= isRenewal && Boolean(fate.afterApplying);
      const cancel = () => end(reject, new CanceledError());
      function end(settle, result) {
        config.signal?.removeEventListener('abort', cancel);
        return underWay.delete(call) && settle(result);
      }
      const call = {
        lose(code) {
          network.hasLostRenewal ||= isRenewal && underWay.has(call);
          end(reject, new AxiosError('No reply', code));
        },
      };
      async function travel() {
        await delay(fate.upMs);
        const reply = await handle(config, fate);
        await delay(fate.downMs);
        return reply ? end(resolve, reply) : call.lose('ERR_NETWORK');
      }

      if (!network.isUp) {
        throw new AxiosError('No network', 'ERR_NETWORK');
      }
      underWay.add(call);
      config.signal?.addEventListener('abort', cancel);
      if (fate.cutMs) {
        setTimeout(() => call.lose('ERR_NETWORK'), fate.cutMs);
      }
      if (fate.upMs + fate.downMs > config.timeout) {
        setTimeout(() => call.lose('ETIMEDOUT'), config.timeout);
      }
      travel();
    });
  return network;
}
