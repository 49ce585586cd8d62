import {attachmentUrl} from '../media/addresses';
import {addIssue, type IssueSeed} from '../world/issuables';
import {DAY} from '../world/time';
import type {World} from '../world/world';
import {
  EXPORT_LIMIT,
  NAMELESS_LINK,
  releasePlan,
  SPLIT_VIEW,
  STALLED_UPLOADS,
} from './bodies';

type Finished = [
  repository: string,
  number: number,
  title: string,
  assignee?: string,
  label?: string,
];

export const FINISHED_ISSUES: Finished[] = [
  ['api', 80, 'Expire unused share links', undefined, 'backend'],
  ['app', 391, 'Dark theme for the viewer', 'ravi'],
  ['app', 377, 'Upload in chunks of 8 MB', 'mira', 'performance'],
  ['app', 380, 'Sorting by date ignores the time zone', 'lena', 'bug'],
  ['app', 383, 'Rename a file from its preview', 'ravi', 'enhancement'],
  ['app', 386, 'Announce finished downloads to screen readers', 'lena'],
  ['app', 388, 'The trash counts hidden files twice', 'tomas', 'bug'],
  ['api', 71, 'Sign download addresses', 'jonas', 'backend'],
  ['api', 74, 'Send changes in batches of 500', 'jonas', 'performance'],
  ['api', 77, 'Keep deleted files for 30 days', 'tomas', 'backend'],
  ['api', 83, 'Quota is wrong after a restore', 'jonas', 'bug'],
  ['docs', 49, 'Explain how conflicts are resolved', 'lena', 'docs'],
  ['docs', 52, 'New screenshots for the sharing guide', 'lena', 'docs'],
  ['infra', 188, 'Alert when the sync queue grows', 'tomas'],
  ['infra', 192, 'Rotate the signing keys', 'tomas'],
  ['infra', 197, 'Cache dependencies between builds', 'mira', 'performance'],
];

const SPLIT_VIEW_STEPS = [
  'Measure the window, not the screen',
  'Keep the selection when the layout changes',
  'Empty state for the preview pane',
  'Drag the divider to resize the panes',
  'Drop files from other apps onto the list',
];

export function addOrbitIssues(world: World) {
  const add = (
    repository: string,
    number: number,
    daysAgo: number,
    seed: IssueSeed,
  ) =>
    world.clock.earlier(daysAgo * DAY, () =>
      addIssue(world, `orbit/${repository}`, {number, author: 'ravi', ...seed}),
    );

  FINISHED_ISSUES.forEach(
    ([repository, number, title, assignee, label], index) =>
      add(repository, number, 9 + index * 2, {
        title,
        body: 'Agreed in planning for 2.0.',
        state: 'CLOSED',
        author: 'lena',
        assignees: assignee ? [assignee] : [],
        labels: label ? [label] : [],
      }),
  );

  const splitView = add('app', 398, 18, {
    title: 'Tablet split view',
    body: SPLIT_VIEW,
    author: 'lena',
    type: 'Feature',
    assignees: ['mira', 'ravi'],
    milestone: '2.0',
  });
  SPLIT_VIEW_STEPS.forEach((title, index) =>
    add('app', 399 + index, 17, {
      title,
      body: 'Part of #398.',
      type: 'Task',
      parent: splitView,
      state: index < 3 ? 'CLOSED' : 'OPEN',
    }),
  );

  const stalled = add('app', 412, 3, {
    title: 'Uploads stall when the network changes mid-transfer',
    body: STALLED_UPLOADS,
    type: 'Bug',
    assignees: ['mira'],
    labels: ['bug', 'P1'],
    milestone: '2.0 beta',
  });
  add('app', 418, 2.8, {
    title: 'Show progress for large folders',
    body: 'A folder of 2,000 photos shows a spinner for minutes. Show files done, bytes left and an estimate.',
    type: 'Feature',
    assignees: ['jonas'],
    labels: ['enhancement'],
    milestone: '2.0',
    blockedBy: [stalled],
  });
  add('app', 420, 2.5, {
    title: 'Remember the last opened folder',
    body: 'The app always starts at the top. Open where I left off, unless that folder is gone.',
    author: 'tomas',
    labels: ['enhancement'],
  });
  add('app', 425, 2.2, {
    title: 'Crash when a shared link has no file name',
    body: NAMELESS_LINK,
    author: 'lena',
    type: 'Bug',
    assignees: ['ravi'],
    labels: ['bug'],
    milestone: '2.0 beta',
  });
  add('app', 427, 2, {
    title: 'Keyboard shortcuts for the file list',
    body: 'Arrows to move, <kbd>Space</kbd> to preview and <kbd>Enter</kbd> to rename.',
    author: null,
  });
  add('app', 429, 1.8, {
    title: 'Plan the 2.0 beta release',
    body: releasePlan(
      attachmentUrl(world, '5b1e7c52-90ad-4c3e-8f14-2d6a7e0c9b31'),
    ),
    author: 'lena',
    type: 'Task',
    assignees: ['mira', 'lena'],
    milestone: '2.0 beta',
  });
  add('api', 93, 1.5, {
    title: 'Rate-limit the export endpoint',
    body: EXPORT_LIMIT,
    author: 'jonas',
    labels: ['backend'],
    milestone: '2.0',
  });
  add('api', 95, 0.9, {
    title: 'Search misses names with accents',
    body: 'Looking for `resume` does not find `Résumé.pdf`.',
    author: 'tomas',
    type: 'Bug',
    assignees: ['mira'],
    labels: ['bug', 'backend'],
  });
  add('docs', 60, 0.8, {
    title: 'Document the retention settings',
    body: 'Admins keep asking how long deleted files are kept. Follows orbit/api#77.',
    author: 'lena',
    assignees: ['jonas'],
    labels: ['docs'],
  });
  add('infra', 205, 0.4, {
    title: 'Renew the push certificate',
    body: 'It runs out at the end of next month.',
    author: 'tomas',
    assignees: ['mira'],
  });
  add('app', 435, 0.2, {
    title: 'Video previews start with the sound on',
    body: 'They should start muted.',
    labels: ['bug', 'good first issue'],
  });
}
