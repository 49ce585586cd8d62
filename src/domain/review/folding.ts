import type {ChangedFile} from './diff';

const LOCK_FILE =
  /(\.lock|\.lockfile|[-.]lock\.(json|ya?ml|hcl)|(^|\/)(go\.sum|npm-shrinkwrap\.json|Package\.resolved))$/;
const GENERATED_FILE =
  /(^|\/)(generated|__generated__|node_modules|Pods)\/|(\.min\.(js|css)|\.(js|css)\.map|\.snap|\.pb\.\w+|_pb2\.py|\.g\.dart|\.generated\.\w+)$/;

/** By its name alone: GitHub's API doesn't say what it takes to be generated. */
export const isGenerated = ({path}: ChangedFile): boolean =>
  LOCK_FILE.test(path) || GENERATED_FILE.test(path);

/** Laying out more rows than this at once would stall the screen. */
const MAX_OPEN_LINES = 6_000;

/** The files that start folded: generated ones, and all that follow the first few thousand changed lines. */
export function pathsFoldedAtFirst(files: ChangedFile[]): Set<string> {
  const folded = new Set<string>();
  let openLines = 0;
  for (const file of files) {
    if (openLines > MAX_OPEN_LINES || (file.patch && isGenerated(file))) {
      folded.add(file.path);
    } else if (file.patch) {
      openLines += file.additions + file.deletions;
    }
  }
  return folded;
}
