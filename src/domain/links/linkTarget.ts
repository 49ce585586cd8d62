import {parseWebAddress, pathOnGitHub, queryOf} from '../address';
import {parseReference, type Reference} from '../content/reference';

type Numbered = Required<Reference>;

/** The item in a project page's side pane. Drafts and older links have no number. */
export type SideItem = Numbered | {databaseId: string};

export interface ProjectTarget {
  kind: 'project';
  owner: string;
  number: number;
  viewNumber?: number;
  /** Takes the place of the view's filter. */
  filterQuery?: string;
  item?: SideItem;
}

export type FilesTarget = Numbered & {kind: 'files'};

/** A page of GitHub's that the app has a screen for. `comment` is a comment's anchor. */
export type LinkTarget =
  (Numbered & {kind: 'item'; comment?: string}) | FilesTarget | ProjectTarget;

const PROJECT =
  /^\/(?:orgs|users)\/([\w-]+)\/projects\/(\d{1,9})(?:\/views\/(\d{1,9}))?\/?$/i;
const FILES = /\/pull\/\d+\/(?:files|changes)(?:\/|$)/i;
const COMMENT = /#((?:issuecomment-|pullrequestreview-|discussion_r|r)\d+)$/;

function numberedIn(text: string, githubUrl: string): Numbered | undefined {
  const {repository, number} = parseReference(text, githubUrl) ?? {};
  return repository && number ? {repository, number} : undefined;
}

function sideItemIn(query: Map<string, string>): SideItem | undefined {
  const [owner, name, number] = query.get('issue')?.split('|') ?? [];
  const databaseId = query.get('itemId');
  return (
    numberedIn(`${owner}/${name}#${number}`, '') ??
    (databaseId ? {databaseId} : undefined)
  );
}

/** Where an address leads, if it is on this host and the app can show it. */
export function linkTargetOf(
  url: string,
  githubUrl: string,
): LinkTarget | undefined {
  const path = pathOnGitHub(url, githubUrl) ?? '';
  const [, owner, number, view] = PROJECT.exec(path) ?? [];
  if (owner) {
    const query = queryOf(url);
    return {
      kind: 'project',
      owner,
      number: Number(number),
      viewNumber: view ? Number(view) : undefined,
      filterQuery: query.get('filterQuery'),
      item: sideItemIn(query),
    };
  }
  const item = path ? numberedIn(url, githubUrl) : undefined;
  // The files page has a shorter anchor for the same line comment.
  const comment = COMMENT.exec(url)?.[1]?.replace(/^r/, 'discussion_r');
  return (
    item &&
    (FILES.test(path) && !comment
      ? {kind: 'files', ...item}
      : {kind: 'item', ...item, comment})
  );
}

/** Why an address has no target. */
export const whyOutside = (url: string, githubUrl: string): string =>
  pathOnGitHub(url, githubUrl)
    ? 'Laneway has no screen for this page.'
    : `You aren’t signed in to ${parseWebAddress(url)?.host}.`;
