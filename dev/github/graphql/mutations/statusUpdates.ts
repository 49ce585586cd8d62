import type {StatusUpdate} from '../../world/model';
import {
  addStatusUpdate,
  deleteStatusUpdate,
  editStatusUpdate,
  type StatusUpdateSeed,
} from '../../world/statusUpdates';
import {demand, load} from '../access';
import type {Call, Mutations} from '../context';
import {validBody, writableProject} from './checks';

interface UpdateInput extends StatusUpdateSeed {
  statusUpdateId: string;
}

/** What is left out stays, and null clears. */
const validParts = ({
  status,
  body,
  startDate,
  targetDate,
}: StatusUpdateSeed) => ({
  ...(status !== undefined && {status}),
  ...(body !== undefined && {body: validBody(body) || null}),
  ...(startDate !== undefined && {startDate}),
  ...(targetDate !== undefined && {targetDate}),
});

function writableUpdate(call: Call, {statusUpdateId}: UpdateInput) {
  const update = load<StatusUpdate>(
    call,
    statusUpdateId,
    'ProjectV2StatusUpdate',
  );
  demand(call, update.project, 'WRITE');
  return update;
}

export const statusUpdateMutations: Mutations = {
  createProjectV2StatusUpdate: (
    input: StatusUpdateSeed & {projectId: string},
    call,
  ) => ({
    statusUpdate: addStatusUpdate(
      call.world,
      writableProject(call, input.projectId),
      validParts(input),
      call.viewer,
    ),
  }),

  updateProjectV2StatusUpdate: (input: UpdateInput, call) => ({
    statusUpdate: editStatusUpdate(
      call.world,
      writableUpdate(call, input),
      validParts(input),
    ),
  }),

  deleteProjectV2StatusUpdate: (input: UpdateInput, call) => {
    const update = writableUpdate(call, input);
    deleteStatusUpdate(call.world, update);
    return {deletedStatusUpdateId: update.id, projectV2: update.project};
  },
};
