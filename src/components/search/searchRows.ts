import type {Content} from '../../domain/content';
import {parseReference} from '../../domain/content/reference';
import {findLink} from '../../domain/links/findLink';
import {linkTargetOf, type LinkTarget} from '../../domain/links/linkTarget';
import {except} from '../../domain/lists';
import type {ProjectSummary} from '../../domain/project';
import {hasWords, searchWordsOf} from '../../domain/search/searchText';
import {MAX_CACHED_MATCHES} from '../../stores/search/cachedItems';
import type {KnownView} from '../../stores/search/knownViews';

export type Result = {key: string} & (
  | {type: 'target'; target: LinkTarget}
  | {type: 'outside'; url: string}
  | {type: 'project'; project: ProjectSummary}
  | {type: 'view'; view: KnownView}
  | {type: 'item'; content: Content}
);

export type SearchRow =
  {type: 'label'; key: string} | (Result & {first: boolean; last: boolean});

/** More would push the items off a phone's screen. */
const MAX_PLACES = 5;

export const ON_GITHUB = 'On GitHub';

/** The one result of a link, or of a reference with its repository. */
export function directResultOf(
  text: string,
  webUrl: string,
): Result | undefined {
  const key = 'direct';
  const url = findLink(text);
  if (url) {
    const target = linkTargetOf(url, webUrl);
    return target ? {key, type: 'target', target} : {key, type: 'outside', url};
  }
  const {repository, number} = parseReference(text, webUrl) ?? {};
  return repository && number
    ? {key, type: 'target', target: {kind: 'item', repository, number}}
    : undefined;
}

const isPlainItem = (result: Result | undefined) =>
  result?.type === 'target' &&
  result.target.kind === 'item' &&
  !result.target.comment;

const section = (label: string, results: Result[]): SearchRow[] =>
  results.length > 0
    ? [
        {type: 'label', key: label},
        ...results.map((result, index) => ({
          ...result,
          first: index === 0,
          last: index === results.length - 1,
        })),
      ]
    : [];

const itemResults = (contents: Content[]) =>
  contents.map((content): Result => ({type: 'item', key: content.id, content}));

interface Sources {
  text: string;
  webUrl: string;
  projects: ProjectSummary[];
  views: KnownView[];
  cached: Content[];
  onGitHub: Content[];
}

export function searchRows({
  text,
  webUrl,
  projects,
  views,
  cached,
  onGitHub,
}: Sources): SearchRow[] {
  const words = searchWordsOf(text);
  if (words.length === 0) {
    return section('Recent', itemResults(cached));
  }
  const direct = directResultOf(text, webUrl);
  const isListed = cached.length > 0 && isPlainItem(direct);
  const isCut = cached.length === MAX_CACHED_MATCHES;
  return [
    ...section('Open', direct && !isListed ? [direct] : []),
    ...section(
      'Projects',
      projects
        .filter(({title, ownerLogin}) => hasWords(words, title, ownerLogin))
        .sort((a, b) => Number(a.closed) - Number(b.closed))
        .slice(0, MAX_PLACES)
        .map(project => ({type: 'project', key: project.id, project})),
    ),
    ...section(
      'Views',
      views
        .filter(
          ({name, scopeTitle}) =>
            hasWords(words, name, scopeTitle) &&
            words.some(word => hasWords([word], name)),
        )
        .slice(0, MAX_PLACES)
        .map(view => ({type: 'view', key: view.id, view})),
    ),
    ...section(
      isCut ? `Newest ${MAX_CACHED_MATCHES} on this device` : 'On this device',
      itemResults(cached),
    ),
    ...section(ON_GITHUB, itemResults(except(onGitHub, cached))),
  ];
}
