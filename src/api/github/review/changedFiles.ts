import * as v from 'valibot';
import {Failure} from '../../../domain/failure';
import type {ChangedFile, Changes} from '../../../domain/review/diff';
import {nodeOfType} from '../transport/answer';
import type {Reader} from '../transport/reader';
import {allRestPages} from '../transport/restPages';
import {PullRequestHeadDocument} from './generated/review';

const TRIES = 3;

const FileRow = v.pipe(
  v.object({
    filename: v.string(),
    previous_filename: v.nullish(v.string()),
    status: v.string(),
    additions: v.number(),
    deletions: v.number(),
    patch: v.nullish(v.string()),
  }),
  v.transform((file): ChangedFile => ({
    path: file.filename,
    previousPath: file.previous_filename ?? undefined,
    status: file.status,
    additions: file.additions,
    deletions: file.deletions,
    patch: file.patch ?? undefined,
  })),
);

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
    const {headRefOid: commit, changedFiles, repository, number} = head;
    // GitHub's count can be too low, or even 0.
    const changesOf = (files: ChangedFile[], isComplete: boolean) => ({
      commit,
      files,
      fileCount: Math.max(changedFiles, files.length),
      isComplete,
    });
    const files = await allRestPages(github, {
      path: `/repos/${repository.nameWithOwner}/pulls/${number}/files`,
      row: FileRow,
      onProgress: soFar => onProgress(changesOf(soFar, false)),
    });
    head = await readHead(github, id);
    if (head.headRefOid === commit) {
      return changesOf(files, true);
    }
  }
  throw new Failure(
    'server',
    'New commits keep arriving. Try again in a moment.',
  );
}
