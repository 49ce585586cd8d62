import {
  statusKeyOf,
  UPDATE_STATUSES,
  type StatusUpdate,
  type UpdateText,
} from '../../../domain/statusUpdate';
import {
  confirmed,
  nodeOfType,
  required,
  withoutHoles,
} from '../transport/answer';
import type {GitHubClient} from '../transport/client';
import {nodesOf, withRemainingPages} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  CreateStatusUpdateDocument,
  DeleteStatusUpdateDocument,
  EditStatusUpdateDocument,
  OneStatusUpdateDocument,
  StatusUpdatesDocument,
  type StatusUpdateRowFragment,
} from './generated/updates';

const FIRST_PAGE = {first: 25};

const toStatusUpdate = (row: StatusUpdateRowFragment): StatusUpdate => ({
  id: row.id,
  author: row.creator ?? undefined,
  createdAt: row.createdAt,
  isEdited: row.updatedAt !== row.createdAt,
  bodyHTML: row.bodyHTML?.includes('<img') ? row.bodyHTML : undefined,
  text: {
    status: row.status ? UPDATE_STATUSES[row.status].name : '',
    startDate: row.startDate ?? '',
    targetDate: row.targetDate ?? '',
    body: row.body ?? '',
  },
});

const toInput = ({status, startDate, targetDate, body}: UpdateText) => ({
  status: statusKeyOf(status) ?? null,
  startDate: startDate || null,
  targetDate: targetDate || null,
  body,
});

async function fetchPage(
  github: Reader,
  id: string,
  page: {first: number; after?: string},
) {
  const answer = withoutHoles(
    await github.query(StatusUpdatesDocument, {id, ...page}),
  );
  const {statusUpdates} = nodeOfType(answer, 'ProjectV2');
  return answer.failures.length > 0
    ? required(statusUpdates, answer)
    : statusUpdates;
}

/** Newest first. Undefined on an Enterprise Server that has no status updates. */
export async function fetchStatusUpdates(
  github: Reader,
  projectId: string,
): Promise<StatusUpdate[] | undefined> {
  const first = await fetchPage(github, projectId, FIRST_PAGE);
  const rows =
    first &&
    (await withRemainingPages(first, async page =>
      required(await fetchPage(github, projectId, page)),
    ));
  return rows?.map(toStatusUpdate);
}

export const fetchNewestUpdates = async (github: Reader, projectId: string) =>
  nodesOf(await fetchPage(github, projectId, FIRST_PAGE)).map(toStatusUpdate);

export async function fetchStatusUpdate(github: Reader, id: string) {
  const answer = await github.query(OneStatusUpdateDocument, {id});
  return toStatusUpdate(nodeOfType(answer, 'ProjectV2StatusUpdate'));
}

export async function createStatusUpdate(
  github: GitHubClient,
  projectId: string,
  text: UpdateText,
) {
  const {result} = await github.mutate(CreateStatusUpdateDocument, {
    input: {projectId, ...toInput(text)},
  });
  return toStatusUpdate(confirmed(result?.statusUpdate));
}

/** Sends every part, since GitHub doesn't say what becomes of one that is left out. */
export async function editStatusUpdate(
  github: GitHubClient,
  statusUpdateId: string,
  text: UpdateText,
) {
  const {result} = await github.mutate(EditStatusUpdateDocument, {
    input: {statusUpdateId, ...toInput(text)},
  });
  return toStatusUpdate(confirmed(result?.statusUpdate));
}

export async function deleteStatusUpdate(github: GitHubClient, id: string) {
  await github.mutate(DeleteStatusUpdateDocument, {id});
}
