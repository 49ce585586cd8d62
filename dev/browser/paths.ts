export const ADDRESSES_PATH = '/addresses.json';

/** GitHub answers these without CORS headers, so the preview's server relays them. */
export const OAUTH_PATHS = ['/login/device/code', '/login/oauth/access_token'];
