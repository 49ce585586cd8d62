import {recordEvent} from '../world/changes';
import * as find from '../world/find';
import {close} from '../world/issuables';
import {addStatusUpdate} from '../world/statusUpdates';
import {DAY, HOUR} from '../world/time';
import {setValue} from '../world/values';
import type {World} from '../world/world';
import {inDays} from './calendar';

const UPDATES = [
  {
    daysAgo: 23,
    by: 'lena',
    status: 'ON_TRACK',
    body: 'The scope for 2.0 is agreed: reliable uploads, a tablet layout and the audit log. Sharing by QR code waits for 2.1.',
  },
  {
    daysAgo: 16,
    by: 'jonas',
    status: 'OFF_TRACK',
    body: 'The storage migration took four days instead of one, so **the beta moves by a week**.\n\nNothing was lost, and the old cluster stays readable until the release.',
  },
  {
    daysAgo: 9,
    by: 'mira',
    status: 'ON_TRACK',
    body: 'We have caught up after the migration.\n\n### Finished\n\n- Dark theme for the viewer, orbit/app#391\n\n### In progress\n\n- Tablet split view, orbit/app#398',
  },
  {
    daysAgo: 2,
    by: 'lena',
    status: 'AT_RISK',
    body: 'Uploads are nearly done. Split view waits for a review, so the beta may slip.\n\n### At risk\n\n- Tablet split view, orbit/app#398\n- The quota warning is blocked by orbit/api#95',
  },
] as const;

/** Gives Orbit 2.0 status updates, and a morning's changes with the gaps that GitHub leaves in them. */
export function addTeamWeek(world: World) {
  const project = find.project(world, 'Orbit 2.0');
  for (const {daysAgo, by, ...seed} of UPDATES) {
    const dates = {
      startDate: inDays(world, -74),
      targetDate: inDays(world, daysAgo > 20 ? 49 : 56),
    };
    world.clock.earlier(daysAgo * DAY, () =>
      addStatusUpdate(world, project, {...seed, ...dates}, by),
    );
  }

  function move(hoursAgo: number, title: string, status: string, by: string) {
    const item = find.item(world, project, title);
    world.clock.earlier(hoursAgo * HOUR, () => {
      setValue(world, item, 'Status', status, by);
      if (status === 'Done') {
        close(world, item.content.id, {by});
      }
    });
  }
  move(1.2, 'Upgrade guide for administrators', 'Done', 'lena');
  move(0.8, 'Decide on the pricing page layout', 'Doing', 'lena');
  move(0.6, 'orbit/app#425', 'Doing', 'ravi');
  const {statusEvents} = world.settings;
  world.settings.statusEvents = 'missing';
  move(0.4, 'orbit/api#95', 'Doing', 'tomas');
  world.settings.statusEvents = statusEvents;

  const linkedPulls = project.items.flatMap(({content}) =>
    content.__typename === 'Issue' ? content.linkedPulls : [],
  );
  for (const pull of linkedPulls) {
    world.clock.earlier(world.now() - pull.createdAt, () =>
      pull.reviewers.forEach(requestedReviewer =>
        recordEvent(world, pull, 'ReviewRequestedEvent', pull.author, {
          requestedReviewer,
        }),
      ),
    );
  }
}
