import type {Content} from '../../../domain/content';
import {confirmed, nodeOfType} from '../transport/answer';
import type {GitHubClient} from '../transport/client';
import {nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {toContent} from './content';
import {
  AddBlockerDocument,
  ReadBlockersDocument,
  RemoveBlockerDocument,
  type BlockedIssueFragment,
} from './generated/blockers';

export interface BlockedIssue {
  content: Content;
  blockerIds: string[];
}

const toBlockedIssue = (row: BlockedIssueFragment): BlockedIssue => ({
  content: toContent(row),
  blockerIds: nodesOf(row.blockedBy).map(({id}) => id),
});

export async function fetchBlockers(github: Reader, id: string) {
  const answer = await github.query(ReadBlockersDocument, {id});
  return toBlockedIssue(nodeOfType(answer, 'Issue'));
}

export async function updateBlocker(
  github: GitHubClient,
  input: {issueId: string; blockingIssueId: string},
  blocks: boolean,
) {
  const {change} = await github.mutate(
    blocks ? AddBlockerDocument : RemoveBlockerDocument,
    {input},
  );
  return toBlockedIssue(confirmed(change?.issue));
}
