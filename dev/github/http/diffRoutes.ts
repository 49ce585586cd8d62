import {Hono} from 'hono';
import type {Host, HostEnv} from '../host';
import {filesAt, filesBetween} from '../world/diffs';
import {pullsOf} from '../world/merging';
import type {ChangedFile, PullRequest} from '../world/model';
import {digest} from '../world/world';
import {pageOf} from './paging';
import {notFound} from './replies';
import {inRepository, type RepositoryHandler} from './restAccess';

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

const listFiles: RepositoryHandler = (c, repository) => {
  const pull = repository.issuables.get(Number(c.req.param('number')));
  return pull?.__typename === 'PullRequest'
    ? c.json(pageOf(c, pull.files.slice(0, MAX_FILES)).map(fileJson))
    : notFound();
};

const compare: RepositoryHandler = (c, repository) => {
  const [from = '', to = ''] = c.req.param('range')?.split('...') ?? [];
  const pull = pullsOf(repository).find(
    one => filesAt(one, from) && filesAt(one, to),
  );
  if (!pull) {
    return notFound();
  }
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
};

/** Routes under /repos/:owner/:name. */
export const diffRoutes = ({world}: Host) =>
  new Hono<HostEnv>()
    .get('/pulls/:number/files', inRepository(world, listFiles))
    .get('/compare/:range', inRepository(world, compare));
