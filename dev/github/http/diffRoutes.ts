import {Hono, type Context} from 'hono';
import {canSee, disabledReason} from '../graphql/access';
import type {Host, HostEnv} from '../host';
import {filesAt, filesBetween} from '../world/diffs';
import type {ChangedFile, PullRequest} from '../world/model';
import {digest} from '../world/world';
import {pageOf} from './paging';
import {notFound, restError} from './replies';

const MAX_FILES = 3000;
const MAX_COMPARED_FILES = 300;

const fileJson = (file: ChangedFile) => ({
  sha: digest(file.path + file.patch),
  filename: file.path,
  previous_filename: file.previousPath,
  status: file.status,
  additions: file.additions,
  deletions: file.deletions,
  changes: file.additions + file.deletions,
  patch: file.patch,
});

function relationOf({oids}: PullRequest, from: string, to: string) {
  if (from === to) {
    return 'identical';
  }
  if (!oids.includes(from) || !oids.includes(to)) {
    return 'diverged';
  }
  return oids.indexOf(from) < oids.indexOf(to) ? 'ahead' : 'behind';
}

/** Routes under /repos/:owner/:name. */
export function diffRoutes({world}: Host) {
  function withPull(
    c: Context<HostEnv>,
    isWanted: (pull: PullRequest) => unknown,
    answer: (pull: PullRequest) => Response,
  ) {
    const {owner, name} = c.req.param();
    const token = c.get('token');
    const caller = {world, token, viewer: token.user};
    const repository = world.repositories.get(`${owner}/${name}`.toLowerCase());
    const pull = [...(repository?.issuables.values() ?? [])]
      .filter(one => one.__typename === 'PullRequest')
      .find(isWanted);
    if (!pull || !canSee(caller, pull)) {
      return notFound();
    }
    const refusal = disabledReason(caller, pull);
    if (refusal) {
      return restError(
        403,
        refusal.message,
        refusal.extensions.saml_failure
          ? {'x-github-sso': `required; url=${world.origin}/orgs/${owner}/sso`}
          : {},
      );
    }
    return answer(pull);
  }

  return new Hono<HostEnv>()
    .get('/pulls/:number/files', c =>
      withPull(
        c,
        ({number}) => number === Number(c.req.param('number')),
        ({files}) => c.json(pageOf(c, files.slice(0, MAX_FILES)).map(fileJson)),
      ),
    )
    .get('/compare/:range', c => {
      const [from = '', to = ''] = c.req.param('range').split('...');
      return withPull(
        c,
        pull => filesAt(pull, from) && filesAt(pull, to),
        pull => {
          const status = relationOf(pull, from, to);
          // Commits that have diverged are compared from their common ancestor.
          const files =
            status === 'ahead'
              ? filesBetween(pull, from, to)
              : (status === 'diverged' && filesAt(pull, to)) || [];
          return c.json({
            status,
            files: files.slice(0, MAX_COMPARED_FILES).map(fileJson),
          });
        },
      );
    });
}
