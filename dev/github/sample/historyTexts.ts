export interface Work {
  repository: 'app' | 'api' | 'docs';
  title: string;
  assignee?: string;
  estimate?: number;
  status: 'Todo' | 'Doing' | 'Done';
  /** When it reached its status, as a share of the sprint so far. */
  share?: number;
  addedAtShare?: number;
  blockedBy?: string[];
}

type Row = [Work['repository'], string, string, number, Work['status'], number];

const PLANNED: Row[] = [
  ['app', 'Resume an upload after a restart', 'mira', 5, 'Done', 0.3],
  ['api', 'Page through shared folders', 'jonas', 3, 'Done', 0.15],
  ['docs', 'Describe the storage limits', 'lena', 2, 'Done', 0.4],
  ['api', 'Drop chunks of abandoned uploads', 'tomas', 5, 'Done', 0.6],
  ['app', 'Pinch to zoom in the viewer', 'ravi', 5, 'Done', 0.82],
  ['api', 'Reject names with a trailing dot', 'jonas', 5, 'Done', 0.9],
  ['app', 'Show upload speed and time left', 'mira', 3, 'Done', 0.97],
  ['app', 'Drag files between folders', 'ravi', 8, 'Doing', 0.88],
  ['docs', 'Upgrade guide for administrators', 'lena', 5, 'Doing', 0.93],
  ['api', 'Export the audit log', 'tomas', 3, 'Doing', 0.99],
];

export const CURRENT_WORK: Work[] = [
  ...PLANNED.map(([repository, title, assignee, estimate, status, share]) => ({
    repository,
    title,
    assignee,
    estimate,
    status,
    share,
  })),
  {
    repository: 'app',
    title: 'Warn before the quota runs out',
    assignee: 'jonas',
    estimate: 5,
    status: 'Todo',
    addedAtShare: 0.55,
    blockedBy: ['orbit/api#95'],
  },
  {
    repository: 'app',
    title: 'Sort folders before files',
    estimate: 3,
    status: 'Todo',
    addedAtShare: 0.55,
  },
  {repository: 'docs', title: 'Notes for the beta', status: 'Todo'},
];

export const UNTRIAGED = [
  {
    title: 'App freezes after signing in twice',
    author: 'tomas',
    body: 'Sign in, sign out and sign in again. The file list stays empty and nothing responds until a restart.',
  },
  {
    title: 'Videos lose their rotation in the preview',
    author: 'ravi',
    body: 'A clip filmed upright plays on its side. The downloaded file is fine.',
  },
  {
    title: 'Let a share link expire at a chosen hour',
    author: 'lena',
    body: 'Two agencies send embargoed material, and want links to end at noon rather than at midnight.',
  },
  {
    title: 'Search finds nothing for “resume”',
    author: 'jonas',
    body: 'Searching for `resume` should find `Résumé.pdf`.',
  },
  {
    title: 'Uploads hang when leaving the house',
    author: 'lena',
    body: 'An upload that began on Wi-Fi never goes on over mobile data. This may be known already.',
  },
  {
    title: 'Widget for recent files',
    author: 'ravi',
    body: 'A home screen widget with the last four files would save a few taps a day.',
    isInProject: false,
  },
  {
    title: 'The trash shows a negative size',
    author: 'tomas',
    body: 'After restoring a large folder, the trash says that it holds −2.1 GB.',
    isInProject: false,
  },
];

export const README = `## How we work

Sprints last two weeks and start on Monday. We estimate in points, and split anything above 13.

- New issues have no status until they are triaged.
- What is done is archived when its sprint closes.
- The release plan is orbit/app#429.`;
