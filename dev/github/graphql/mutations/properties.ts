import type {
  Actor,
  Label,
  Milestone,
  Repository,
  IssuableParts,
} from '../../world/model';
import {grantedRole} from '../../world/roles';
import {load} from '../access';
import type {Call} from '../context';
import {unknownId, unprocessable} from '../errors';
import {refuseOthers} from './checks';

export interface TriageInput {
  assigneeIds?: string[] | null;
  labelIds?: string[] | null;
  milestoneId?: string | null;
}

const MAX_ASSIGNEES = 10;

function loadFrom<Node extends Label | Milestone>(
  call: Call,
  repository: Repository,
  id: string,
  type: Node['__typename'],
) {
  const node = load<Node>(call, id, type);
  if (node.repository !== repository) {
    throw unknownId(id);
  }
  return node;
}

/** The assignees, labels and milestone that an input names. */
export function triageParts(
  call: Call,
  repository: Repository,
  {assigneeIds, labelIds, milestoneId, ...others}: TriageInput,
) {
  refuseOthers(others);
  const parts: Partial<IssuableParts> = {};
  if (assigneeIds) {
    // GitHub drops people who cannot be assigned, without a word.
    parts.assignees = [...new Set(assigneeIds)]
      .map(id => load<Actor>(call, id, 'User', 'Bot'))
      .filter(actor =>
        actor.__typename === 'Bot'
          ? repository.assignableBots.includes(actor)
          : grantedRole(actor, repository) !== 'NONE',
      );
    if (parts.assignees.length > MAX_ASSIGNEES) {
      throw unprocessable(
        `Assignees is too long (maximum is ${MAX_ASSIGNEES})`,
      );
    }
  }
  if (labelIds) {
    parts.labels = [...new Set(labelIds)].map(id =>
      loadFrom<Label>(call, repository, id, 'Label'),
    );
  }
  if (milestoneId !== undefined) {
    parts.milestone =
      milestoneId === null
        ? null
        : loadFrom<Milestone>(call, repository, milestoneId, 'Milestone');
  }
  return parts;
}
