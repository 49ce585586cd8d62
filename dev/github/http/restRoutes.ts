import {Hono, type MiddlewareHandler} from 'hono';
import {disabledReason, canSee} from '../graphql/access';
import type {Host, HostEnv} from '../host';
import {appWithId} from '../oauth/tokens';
import {ownerByLogin} from '../world/find';
import type {Owner, Repository} from '../world/model';
import {grantedRole} from '../world/roles';
import {toStamp} from '../world/time';
import type {World} from '../world/world';
import {authenticate} from './authenticate';
import {diffRoutes} from './diffRoutes';
import {pageOf} from './paging';
import {notFound, restError} from './replies';
import {callerOf} from './restAccess';
import {reviewRoutes} from './reviewRoutes';

const accountJson = (
  {origin}: World,
  {login, databaseId, id, name, __typename}: Owner,
) => ({
  login,
  id: databaseId,
  node_id: id,
  name,
  type: __typename,
  avatar_url: `${origin}/avatars/${login}`,
  html_url: `${origin}/${login}`,
});

const repositoryJson = (world: World, repository: Repository) => ({
  id: repository.databaseId,
  node_id: repository.id,
  full_name: repository.nameWithOwner,
  owner: accountJson(world, repository.owner),
  private: repository.isPrivate,
  archived: repository.isArchived,
  has_issues: repository.hasIssuesEnabled,
});

/** Admits an app by its id and secret, and finds its own token named in the body. */
const authenticateApp =
  ({tokens}: Host): MiddlewareHandler<HostEnv> =>
  async (c, next) => {
    const app = appWithId(c.req.param('clientId'));
    const credentials = /^basic +(\S+)$/i.exec(
      c.req.header('authorization') ?? '',
    )?.[1];
    if (!app || credentials !== btoa(`${app.clientId}:${app.clientSecret}`)) {
      return restError(401, 'Bad credentials');
    }
    const sent = c.get('logged').variables.access_token;
    if (typeof sent !== 'string') {
      return restError(
        422,
        'Invalid request.\n\n"access_token" wasn\'t supplied.',
      );
    }
    const token = tokens.live(sent);
    if (token?.app !== app.name) {
      return notFound();
    }
    c.set('token', token);
    return next();
  };

const spendRequest =
  ({limits}: Host): MiddlewareHandler<HostEnv> =>
  async (c, next) => {
    const {user} = c.get('token');
    const budget = limits.budget(user, 'core');
    if (budget.remaining === 0) {
      return restError(
        403,
        `API rate limit exceeded for user ID ${user.databaseId}.`,
      );
    }
    budget.remaining--;
    return next();
  };

export function restRoutes(host: Host) {
  const {world, tokens} = host;
  return new Hono<HostEnv>()
    .use('/applications/:clientId/*', authenticateApp(host))
    .post('/applications/:clientId/token', c => {
      const token = c.get('token');
      const app = appWithId(c.req.param('clientId'));
      return c.json({
        token: token.accessToken,
        scopes: token.scopes,
        app: {client_id: app?.clientId, name: app?.title},
        user: accountJson(world, token.user),
        created_at: toStamp(token.createdAt),
        expires_at: token.expiresAt && toStamp(token.expiresAt),
      });
    })
    .delete('/applications/:clientId/token', c => {
      tokens.revoke([c.get('token')]);
      return c.body(null, 204);
    })
    .delete('/applications/:clientId/grant', c => {
      const {app, user} = c.get('token');
      tokens.revoke(tokens.list({app, login: user.login}));
      return c.body(null, 204);
    })
    .get('/users/:login', c => {
      const owner = ownerByLogin(world, c.req.param('login'));
      return owner ? c.json(accountJson(world, owner)) : notFound();
    })
    .use(authenticate(host), spendRequest(host))
    .get('/user', c => c.json(accountJson(world, c.get('token').user)))
    .get('/user/repos', c => {
      const caller = callerOf(world, c);
      const repositories = [...world.repositories.values()]
        .filter(one => grantedRole(caller.viewer, one) !== 'NONE')
        .filter(one => canSee(caller, one) && !disabledReason(caller, one))
        .sort((a, b) => a.updatedAt - b.updatedAt)
        .reverse();
      return c.json(
        pageOf(c, repositories).map(one => repositoryJson(world, one)),
      );
    })
    .route('/repos/:owner/:name', diffRoutes(host))
    .route('/repos/:owner/:name', reviewRoutes(host));
}
