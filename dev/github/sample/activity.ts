import {recordListEvents} from '../world/changes';
import {commentsOf} from '../world/conversations';
import * as find from '../world/find';
import {addReaction} from '../world/reactions';
import {HOUR} from '../world/time';
import type {World} from '../world/world';

/** How two issues came by their labels and people, and how the team took their comments. */
export function addActivity(world: World) {
  for (const reference of ['orbit/app#412', 'orbit/app#398']) {
    const issue = find.issue(world, reference);
    world.clock.earlier(world.now() - issue.createdAt - HOUR, () =>
      recordListEvents(world, issue, find.actor(world, 'lena'), {
        assignees: [],
        labels: [],
      }),
    );
    addReaction(world, issue, 'THUMBS_UP', 'jonas');
    addReaction(world, issue, 'THUMBS_UP', 'tomas');
    for (const comment of commentsOf(issue).slice(-1)) {
      addReaction(world, comment, 'HOORAY', 'lena');
    }
  }
}
