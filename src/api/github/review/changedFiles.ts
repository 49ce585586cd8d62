import * as v from 'valibot';
import {Failure, toFailure} from '../../../domain/failure';
import {ownerAndName} from '../../../domain/repository';
import {
  linesOf,
  type ChangedFile,
  type Changes,
  type Comparison,
} from '../../../domain/review/diff';
import {nodeOfType, nodesOfType, required} from '../transport/answer';
import type {Reader} from '../transport/reader';
import {allRestPages} from '../transport/restPages';
import {
  FileTextDocument,
  PullRequestHeadDocument,
} from './generated/changedFiles';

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

export const fetchHead = async (github: Reader, id: string) =>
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
  let head = await fetchHead(github, id);
  for (let tries = 0; tries < TRIES; tries += 1) {
    const {headRefOid: commit, changedFiles, repository, number} = head;
    // GitHub's count can be too low, or even 0.
    const changesOf = (files: ChangedFile[], isComplete: boolean) => ({
      commit,
      baseBranch: head.baseRefName,
      files,
      fileCount: Math.max(changedFiles, files.length),
      isComplete,
    });
    const files = await allRestPages(github, {
      path: `/repos/${repository.nameWithOwner}/pulls/${number}/files`,
      row: FileRow,
      onProgress: soFar => onProgress(changesOf(soFar, false)),
    });
    head = await fetchHead(github, id);
    if (head.headRefOid === commit) {
      return changesOf(files, true);
    }
  }
  throw new Failure(
    'server',
    'New commits keep arriving. Try again in a moment.',
  );
}

/** GitHub compares no more files than this. */
const MAX_COMPARED_FILES = 300;

const ComparisonReply = v.object({
  status: v.string(),
  files: v.optional(v.array(FileRow), []),
});

export interface CommitRange {
  repository: string;
  from: string;
  to: string;
}

export async function fetchComparison(
  github: Reader,
  {repository, from, to}: CommitRange,
): Promise<Comparison> {
  try {
    // Paging shortens only the list of commits.
    const reply = await github.rest(
      `/repos/${repository}/compare/${from}...${to}`,
      {per_page: 1},
    );
    const {status, files} = v.parse(ComparisonReply, reply.body);
    // Unless `to` descends from `from`, GitHub compares with their common ancestor.
    return ['ahead', 'identical'].includes(status)
      ? {kind: 'compared', files, isCut: files.length >= MAX_COMPARED_FILES}
      : {kind: 'rewritten'};
  } catch (error) {
    if (toFailure(error).kind === 'notFound') {
      return {kind: 'rewritten'};
    }
    throw error;
  }
}

export interface FileVersion {
  repository: string;
  commit: string;
  path: string;
}

export async function fetchFileLines(
  github: Reader,
  {repository, commit, path}: FileVersion,
): Promise<string[]> {
  const answer = await github.query(FileTextDocument, {
    ...ownerAndName(repository),
    expression: `${commit}:${path}`,
  });
  const [blob] = nodesOfType([answer.data.repository?.object], 'Blob');
  const {text, isTruncated} = required(blob, answer);
  if (text === null || isTruncated) {
    throw new Failure('rejected', 'This file is too large to show more of.');
  }
  return linesOf(text);
}
