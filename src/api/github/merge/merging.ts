import type {MergeRequest} from '../../../domain/merge';
import type {GitHubClient} from '../transport/client';
import {
  ConvertToDraftDocument,
  DequeueDocument,
  DisableAutoMergeDocument,
  EnableAutoMergeDocument,
  EnqueueDocument,
  MarkReadyDocument,
  MergeDocument,
} from './generated/merging';
import {METHOD_NAMES} from './status';

export function sendMerge(
  github: GitHubClient,
  pullRequestId: string,
  {mode, method, commit, message}: MergeRequest,
): Promise<unknown> {
  const head = {pullRequestId, expectedHeadOid: commit};
  const input = {
    ...head,
    mergeMethod: METHOD_NAMES[method],
    commitHeadline: message?.title,
    commitBody: message?.body,
  };
  switch (mode) {
    case 'now':
      return github.mutate(MergeDocument, {input});
    case 'auto':
      return github.mutate(EnableAutoMergeDocument, {input});
    case 'queue':
      return github.mutate(EnqueueDocument, {input: head});
  }
}

export const sendAutoMergeOff = (github: GitHubClient, pullRequestId: string) =>
  github.mutate(DisableAutoMergeDocument, {input: {pullRequestId}});

export const sendDequeue = (github: GitHubClient, id: string) =>
  github.mutate(DequeueDocument, {input: {id}});

export const sendDraftState = (
  github: GitHubClient,
  pullRequestId: string,
  isDraft: boolean,
): Promise<unknown> =>
  isDraft
    ? github.mutate(ConvertToDraftDocument, {input: {pullRequestId}})
    : github.mutate(MarkReadyDocument, {input: {pullRequestId}});
