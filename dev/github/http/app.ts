import {Hono} from 'hono';
import {cors} from 'hono/cors';
import type {Host, HostEnv} from '../host';
import {applicationPages} from '../pages/applications';
import {consentPages} from '../pages/consent';
import {contentPages} from '../pages/content';
import {personalTokenPages} from '../pages/personalTokens';
import {pullPages} from '../pages/pulls';
import {authenticate, reportBudget} from './authenticate';
import {graphqlRoute} from './graphqlRoute';
import {imageRoutes} from './imageRoutes';
import {injectFaults} from './injectFaults';
import {oauthRoutes} from './oauthRoutes';
import {notFound} from './replies';
import {logRequests} from './requestLog';
import {restRoutes} from './restRoutes';

/** GitHub's own lists. A browser refuses to send any other header, Cache-Control included. */
const apiCors = cors({
  origin: '*',
  maxAge: 86_400,
  allowMethods: ['GET', 'POST', 'PATCH', 'PUT', 'DELETE'],
  allowHeaders: [
    'Authorization',
    'Content-Type',
    'If-Match',
    'If-Modified-Since',
    'If-None-Match',
    'If-Unmodified-Since',
    'Accept-Encoding',
    'X-GitHub-OTP',
    'X-Requested-With',
    'User-Agent',
    'GraphQL-Features',
    'X-Github-Next-Global-ID',
    'X-GitHub-Api-Version',
  ],
  exposeHeaders: [
    'ETag',
    'Link',
    'Location',
    'Retry-After',
    'X-GitHub-OTP',
    'X-RateLimit-Limit',
    'X-RateLimit-Remaining',
    'X-RateLimit-Used',
    'X-RateLimit-Resource',
    'X-RateLimit-Reset',
    'X-OAuth-Scopes',
    'X-Accepted-OAuth-Scopes',
    'X-Poll-Interval',
    'X-GitHub-Media-Type',
    'X-GitHub-SSO',
    'X-GitHub-Request-Id',
    'Deprecation',
    'Sunset',
  ],
});

/** The second is where GitHub's CLI posts when the stand-in is its proxy. */
const GRAPHQL_PATHS = ['/api/graphql', '/graphql'];

export const createApp = (host: Host) =>
  new Hono<HostEnv>()
    .use('/api/*', apiCors)
    .use(logRequests(host), reportBudget(host), injectFaults(host))
    .on('POST', GRAPHQL_PATHS, authenticate(host), graphqlRoute(host))
    .route('/api/v3', restRoutes(host))
    .route('/', oauthRoutes(host))
    .route('/', imageRoutes(host))
    .route('/', consentPages(host))
    .route('/', applicationPages(host))
    .route('/', personalTokenPages(host))
    .route('/', pullPages(host))
    .route('/', contentPages(host))
    .notFound(notFound);
