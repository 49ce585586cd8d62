import {attachmentUrl} from '../media/addresses';
import {addComment, addReview} from '../world/conversations';
import {addIssue} from '../world/issuables';
import {addPullRequest} from '../world/pulls';
import {DAY, HOUR} from '../world/time';
import type {World} from '../world/world';
import {longDiff} from './diffs';
import {PASSING} from './orbitPulls';

export function addConversations(world: World) {
  const comment = (
    issuable: string,
    hoursAgo: number,
    by: string | null,
    body: string,
  ) =>
    world.clock.earlier(hoursAgo * HOUR, () =>
      addComment(world, `orbit/${issuable}`, body, by),
    );
  const review = (
    pull: string,
    hoursAgo: number,
    seed: Parameters<typeof addReview>[2],
  ) =>
    world.clock.earlier(hoursAgo * HOUR, () =>
      addReview(world, `orbit/${pull}`, seed),
    );
  const screenshot = attachmentUrl(
    world,
    'c2f4a8d0-3b67-4e19-a5d2-71e09f6b8c44',
  );

  comment(
    'app#412',
    66,
    'lena',
    `Three reports this week. It stays like this until the app restarts:\n\n![An upload stuck at 62%](${screenshot})`,
  );
  comment(
    'app#412',
    50,
    'jonas',
    'The server keeps chunks for a day, and tells you where to go on:\n\n```http\nHEAD /uploads/7f3a\n\nUpload-Offset: 41943040\n```',
  );
  comment(
    'app#412',
    14,
    'mira',
    'Found it: the old socket never fails, so we never retry. Thanks @jonas, #433 uses that offset.',
  );
  comment(
    'app#398',
    120,
    'ravi',
    'Three of the five are in. The divider can wait until after the beta.',
  );
  comment(
    'app#425',
    30,
    'ravi',
    '> Seen on 1.9.2\n\nThen it needs a patch release too. I will take both.',
  );
  comment('app#427', 40, null, 'Please include a way to select a range.');
  comment('app#429', 20, 'tomas', 'The dashboards are ready :tada:');

  const question = review('api#91', 20, {
    by: 'tomas',
    state: 'COMMENTED',
    body: 'The query uses the index. One question.',
    comments: [
      {
        path: 'src/routes/auditLog.ts',
        line: 15,
        body: 'What does a negative `limit` do?',
      },
    ],
  });
  review('api#91', 3, {
    by: 'jonas',
    state: 'COMMENTED',
    comments: [
      {
        path: 'src/routes/auditLog.ts',
        line: 15,
        replyTo: question.comments[0],
        body: 'We could clamp it here too:\n\n```suggestion\n  const limit = clamp(request.query.limit ?? 100, 1, 500);\n```',
      },
    ],
  });
  comment(
    'api#91',
    0.2,
    'jonas',
    'The schema refuses anything under 1 before we get here. @mira, could you check it from the side of the app?',
  );
  comment(
    'app#431',
    2,
    'ravi',
    'The failing test is the rotation snapshot. Looking at it now.',
  );
  review('api#88', 26, {
    by: 'tomas',
    state: 'CHANGES_REQUESTED',
    body: 'Please stop retrying after a `410 Gone`.',
  });
  review('app#433', 5, {
    by: 'ravi',
    body: 'Walked out of Wi-Fi range three times, and it went on each time.',
  });
}

/** A conversation of 300 comments, and a diff of 5,000 lines. */
export function addLongReads(world: World) {
  const issue = world.clock.earlier(20 * DAY, () =>
    addIssue(world, 'orbit/infra', {
      number: 190,
      title: 'Move every shard to the new storage',
      body: 'One comment for each shard, please.',
      author: 'tomas',
      assignees: ['mira'],
    }),
  );
  for (let shard = 1; shard <= 300; shard++) {
    world.clock.earlier(20 * DAY - shard * HOUR, () =>
      addComment(
        world,
        issue,
        `Shard **${shard}** moved in ${5 + (shard % 17)} minutes, and \`verify\` found no difference.`,
        shard % 3 ? 'tomas' : 'jonas',
      ),
    );
  }
  world.clock.earlier(5 * DAY, () =>
    addPullRequest(world, 'orbit/api', {
      number: 86,
      title: 'Generate the storage error codes',
      body: 'Generated from the list that the storage team keeps.',
      checks: PASSING,
      files: longDiff(),
    }),
  );
}
