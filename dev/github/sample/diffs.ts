import type {FileSeed} from '../world/diffs';

/** A hunk, under a header worked out from its lines. */
function hunk(oldStart: number, newStart: number, text: string) {
  const lines = text
    .split('\n')
    .slice(1)
    .map(line => line || ' ');
  const countWithout = (mark: string) =>
    lines.filter(line => !line.startsWith(mark)).length;
  return [
    `@@ -${oldStart},${countWithout('+')} +${newStart},${countWithout('-')} @@`,
    ...lines,
  ].join('\n');
}

const newFile = (path: string, text: string): FileSeed => ({
  path,
  status: 'added',
  patch: hunk(0, 1, text.replaceAll('\n', '\n+')),
});

export const AUDIT_LOG: FileSeed[] = [
  {
    path: 'src/routes/auditLog.ts',
    baseText: `import {db} from '../db';
import {requireAdmin} from './guards';
import type {Request} from './types';

/** One thing that somebody did in a workspace. */
export interface AuditEvent {
  id: bigint;
  actor: string;
  action: 'upload' | 'share' | 'delete';
}

export async function listEvents(request: Request) {
  const {workspace} = await requireAdmin(request);
  const events = await db.events.where({workspace}).all();
  return {events};
}`,
    patch: [
      hunk(
        1,
        1,
        `
 import {db} from '../db';
+import {decodeCursor, encodeCursor} from '../paging/cursor';
 import {requireAdmin} from './guards';`,
      ),
      hunk(
        12,
        13,
        `
 export async function listEvents(request: Request) {
   const {workspace} = await requireAdmin(request);
-  const events = await db.events.where({workspace}).all();
-  return {events};
+  const limit = Math.min(request.query.limit ?? 100, 500);
+  const events = await db.events
+    .where({workspace, id: {below: decodeCursor(request.query.after)}})
+    .orderBy('id', 'desc')
+    .take(limit + 1);
+  const hasMore = events.length > limit;
+  return {events: events.slice(0, limit), next: hasMore ? encodeCursor(events[limit - 1].id) : null};
 }`,
      ),
    ].join('\n'),
  },
  newFile(
    'src/paging/cursor.ts',
    `
export const encodeCursor = (id: bigint) =>
  Buffer.from(String(id)).toString('base64url');

export const decodeCursor = (cursor?: string) =>
  cursor ? BigInt(Buffer.from(cursor, 'base64url').toString()) : undefined;`,
  ),
  {
    path: 'docs/audit-log.md',
    previousPath: 'docs/events.md',
    status: 'renamed',
  },
  {path: 'docs/images/paging.png', status: 'added'},
  {path: 'test/fixtures/events.json', status: 'added', additions: 24_000},
];

export const TWO_PANES: FileSeed[] = [
  {
    path: 'src/screens/Files.tsx',
    patch: hunk(
      21,
      21,
      `
 export function Files({folder}: Props) {
   const [selected, select] = useSelection(folder);
-  return <FileList folder={folder} onOpen={openPreview} />;
+  const {width} = useWindowDimensions();
+  if (width < TWO_PANE_WIDTH) {
+    return <FileList folder={folder} onOpen={openPreview} />;
+  }
+  return (
+    <Panes>
+      <FileList folder={folder} selected={selected} onOpen={select} />
+      <Preview file={selected} />
+    </Panes>
+  );
 }`,
    ),
  },
  {
    path: 'src/layout/isTablet.ts',
    status: 'removed',
    patch: hunk(
      1,
      0,
      `
-import {Dimensions} from 'react-native';
-
-export const isTablet = Dimensions.get('screen').width > 700;`,
    ),
  },
];

export const QUICK_START: FileSeed[] = [
  {
    path: 'guides/quick-start.md',
    patch: hunk(
      5,
      5,
      `
 ## Sign in

-Create an access key in the console and paste it into the app.
+Open Orbit and tap **Sign in**. Enter the code that it shows in your
+browser, and the app continues by itself.`,
    ),
  },
];

export const LARGER_RUNNERS: FileSeed[] = [
  {
    path: '.github/workflows/nightly.yml',
    patch: hunk(
      8,
      8,
      `
 jobs:
   build:
-    runs-on: linux-4-core
-    timeout-minutes: 90
+    runs-on: linux-16-core
+    timeout-minutes: 30
     steps:`,
    ),
  },
];

export const WEBHOOK_RETRIES = [
  newFile(
    'src/webhooks/backOff.ts',
    `
const LONGEST_WAIT = 3600;

/** Seconds before the next try, spread so that failures don't return together. */
export const backOff = (attempt: number) =>
  Math.min(2 ** attempt, LONGEST_WAIT) * (0.5 + Math.random() / 2);`,
  ),
];

export const RESUME_UPLOADS: FileSeed[] = [
  {
    path: 'src/uploads/UploadQueue.ts',
    patch: hunk(
      44,
      44,
      `
   private onNetworkChange() {
-    this.paused = !this.network.isConnected;
+    this.current?.abort();
+    if (this.network.isConnected) {
+      this.resumeFrom(this.lastConfirmedChunk + 1);
+    }
   }`,
    ),
  },
];

export const THUMBNAIL_CAP: FileSeed[] = [
  {
    path: 'src/thumbnails/cache.ts',
    patch: hunk(
      3,
      3,
      `
-export const thumbnails = new DiskCache('thumbnails');
+export const thumbnails = new DiskCache('thumbnails', {maxBytes: 200 * MB});`,
    ),
  },
];

/** Ten files of 500 lines. */
export const longDiff = () =>
  Array.from({length: 10}, (_, file) =>
    newFile(
      `src/errors/range${file + 1}.ts`,
      Array.from({length: 500}, (__, line) => {
        const code = 1000 * (file + 1) + line;
        return `\nexport const E${code} = storageError(${code}, {retry: ${line % 3 === 0}});`;
      }).join(''),
    ),
  );
