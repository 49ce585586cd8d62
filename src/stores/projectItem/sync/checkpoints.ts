import {
  checkpointsOf,
  MAX_LAG_MS,
  type Checkpoint,
  type ProjectStamp,
} from '../../../domain/projectItem/syncStrategy';
import type {Account} from '../../scope';

/** Gives the checkpoints of a read that begins now, once it has ended. */
export function checkpointsFromNow({github}: Account) {
  const at = Date.now();
  return (stamp: ProjectStamp, isStampExplained?: boolean) =>
    checkpointsOf(
      stamp,
      {at, atOnGitHub: github.toGitHubTime(at), tookMs: Date.now() - at},
      isStampExplained,
    );
}

/** By GitHub's clock: what was stamped from then on may have been missed at the checkpoint. */
export const rereadFrom = ({github}: Account, checkpoint?: Checkpoint) =>
  github.toGitHubTime(Math.min(checkpoint?.at ?? Infinity, Date.now())) -
  MAX_LAG_MS;
