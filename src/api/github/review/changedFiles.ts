import * as v from 'valibot';
import {Failure} from '../../../domain/failure';
import type {ChangedFile, Changes} from '../../../domain/review/diff';
import {nodeOfType} from '../transport/answer';
import {LARGEST_PAGE} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {PullRequestHeadDocument} from './generated/review';

const MAX_LISTED = 3_000;
const TRIES = 3;

const FilesPage = v.array(
  v.object({
    filename: v.string(),
    previous_filename: v.nullish(v.string()),
    status: v.string(),
    additions: v.number(),
    deletions: v.number(),
    patch: v.nullish(v.string()),
  }),
);

async function readFilesPage(
  github: Reader,
  path: string,
  page: number,
): Promise<ChangedFile[]> {
  const {body} = await github.rest(path, {per_page: LARGEST_PAGE, page});
  if (!v.is(FilesPage, body)) {
    throw new Failure('server');
  }
  return body.map(file => ({
    path: file.filename,
    previousPath: file.previous_filename ?? undefined,
    status: file.status,
    additions: file.additions,
    deletions: file.deletions,
    patch: file.patch ?? undefined,
  }));
}

const readHead = async (github: Reader, id: string) =>
  nodeOfType(await github.query(PullRequestHeadDocument, {id}), 'PullRequest');

/**
 * The files endpoint doesn't say which commit it shows. So the head is read
 * before and after it, and a push in between starts the read again.
 */
export async function fetchChanges(
  github: Reader,
  id: string,
  onProgress: (soFar: Changes) => void,
): Promise<Changes> {
  let head = await readHead(github, id);
  for (let tries = 0; tries < TRIES; tries += 1) {
    const {headRefOid: commit, changedFiles: fileCount} = head;
    const path = `/repos/${head.repository.nameWithOwner}/pulls/${head.number}/files`;
    const pageCount = Math.ceil(Math.min(fileCount, MAX_LISTED) / LARGEST_PAGE);
    let files: ChangedFile[] = [];
    for (let page = 1; page <= pageCount; page += 1) {
      files = [...files, ...(await readFilesPage(github, path, page))];
      onProgress({commit, files, fileCount, isComplete: false});
    }
    head = await readHead(github, id);
    if (head.headRefOid === commit) {
      return {commit, files, fileCount, isComplete: true};
    }
  }
  throw new Failure(
    'server',
    'New commits keep arriving. Try again in a moment.',
  );
}
