import {Hono, type Context, type MiddlewareHandler} from 'hono';
import {disabledReason, canSee} from '../graphql/access';
import type {Host, HostEnv} from '../host';
import {appWithId} from '../oauth/tokens';
import type {ChangedFile, Owner, PullRequest, Repository} from '../world/model';
import {grantedRole} from '../world/roles';
import {toStamp} from '../world/time';
import {digest, type World} from '../world/world';
import {authenticate} from './authenticate';
import {notFound, restError} from './replies';

const MAX_FILES = 3000;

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

const fileJson = (
  {origin}: World,
  pull: PullRequest,
  {path, previousPath, ...file}: ChangedFile,
) => ({
  sha: digest(path + file.patch),
  filename: path,
  previous_filename: previousPath,
  changes: file.additions + file.deletions,
  blob_url: `${origin}/${pull.repository.nameWithOwner}/blob/${pull.headRefOid}/${encodeURIComponent(path)}`,
  ...file,
});

function pageOf<Row>(c: Context, rows: Row[]) {
  const positive = (name: string) =>
    Math.max(0, parseInt(c.req.query(name) ?? '', 10));
  const size = Math.min(positive('per_page') || 30, 100);
  const page = positive('page') || 1;
  const last = Math.ceil(rows.length / size);
  const links = Object.entries({
    ...(page > 1 && {prev: page - 1, first: 1}),
    ...(page < last && {next: page + 1, last}),
  }).map(([relation, number]) => {
    const url = new URL(c.req.url);
    url.searchParams.set('page', String(number));
    return `<${url}>; rel="${relation}"`;
  });
  if (links.length > 0) {
    c.header('link', links.join(', '));
  }
  return rows.slice((page - 1) * size, page * size);
}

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
      const owner = world.owners.get(c.req.param('login').toLowerCase());
      return owner ? c.json(accountJson(world, owner)) : notFound();
    })
    .use(authenticate(host), spendRequest(host))
    .get('/user', c => c.json(accountJson(world, c.get('token').user)))
    .get('/user/repos', c => {
      const token = c.get('token');
      const caller = {world, token, viewer: token.user};
      const repositories = [...world.repositories.values()]
        .filter(one => grantedRole(token.user, one) !== 'NONE')
        .filter(one => canSee(caller, one) && !disabledReason(caller, one))
        .sort((a, b) => a.updatedAt - b.updatedAt)
        .reverse();
      return c.json(
        pageOf(c, repositories).map(one => repositoryJson(world, one)),
      );
    })
    .get('/repos/:owner/:name/pulls/:number/files', c => {
      const {owner, name, number} = c.req.param();
      const token = c.get('token');
      const caller = {world, token, viewer: token.user};
      const pull = world.repositories
        .get(`${owner}/${name}`.toLowerCase())
        ?.issuables.get(Number(number));
      if (pull?.__typename !== 'PullRequest' || !canSee(caller, pull)) {
        return notFound();
      }
      const refusal = disabledReason(caller, pull);
      if (refusal) {
        return restError(
          403,
          refusal.message,
          refusal.extensions.saml_failure
            ? {
                'x-github-sso': `required; url=${world.origin}/orgs/${owner}/sso`,
              }
            : {},
        );
      }
      return c.json(
        pageOf(c, pull.files.slice(0, MAX_FILES)).map(file =>
          fileJson(world, pull, file),
        ),
      );
    });
}
