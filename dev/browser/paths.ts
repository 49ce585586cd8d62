export const ADDRESSES_PATH = '/addresses.json';

/** With this after its address, the page loads the app but doesn't launch it. */
export const NO_LAUNCH = '?launch=no';

/** GitHub answers these without CORS headers, so the preview's server relays them. */
export const OAUTH_PATHS = ['/login/device/code', '/login/oauth/access_token'];
