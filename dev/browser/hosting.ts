import type {Connect, Plugin} from 'vite';
import {hostAt} from '../../src/api/github/transport/host';
import type {Addresses} from '../../src/native/services';
import {ADDRESSES_PATH, OAUTH_PATHS} from './paths';

/**
 * Serves the preview on loopback, tells it its addresses and relays its sign-in.
 * The addresses are read at each request, so they can be changed.
 */
export function hosting(addresses: Addresses, port: number): Plugin {
  const relay = {
    get target() {
      return hostAt(addresses.githubUrl).webUrl;
    },
    changeOrigin: true,
    // Other local servers' cookies come along too, and are none of GitHub's business.
    headers: {cookie: ''},
  };
  const server = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: Object.fromEntries(OAUTH_PATHS.map(path => [`^${path}$`, relay])),
  };
  const serveAddresses = ({middlewares}: {middlewares: Connect.Server}) => {
    middlewares.use(ADDRESSES_PATH, (_request, response) => {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(addresses));
    });
  };

  return {
    name: 'hosting',
    config: () => ({server, preview: server}),
    configureServer: serveAddresses,
    configurePreviewServer: serveAddresses,
  };
}
