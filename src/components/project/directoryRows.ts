import {union} from '../../domain/lists';
import type {ProjectSummary} from '../../domain/project';
import {hasWords, searchWordsOf} from '../../domain/search/searchText';
import {sortedByName} from '../../domain/text';
import type {ProjectDirectory} from '../../stores/project/projectDirectory';

type CardRow =
  | {type: 'project'; key: string; project: ProjectSummary}
  | {type: 'closed'; key: string; count: number; isUnfolded: boolean};

export type DirectoryRow =
  | {type: 'owner'; key: string; title: string}
  | (CardRow & {first: boolean; last: boolean});

const projectRow = (project: ProjectSummary): CardRow => ({
  type: 'project',
  key: project.id,
  project,
});

const withFirst = <Value>(all: Value[], isFirst: (value: Value) => boolean) => [
  ...all.filter(isFirst),
  ...all.filter(value => !isFirst(value)),
];

interface OwnChoices {
  /** The projects that links have opened. */
  opened?: ProjectSummary[];
  followedIds?: readonly string[];
}

/**
 * A section for each owner, with followed projects and their owners first. Closed ones
 * stay behind a row until its key is in `unfolded`, or a search finds them.
 */
export function directoryRows(
  {personal, organizations}: ProjectDirectory,
  query: string,
  unfolded: readonly string[],
  {opened = [], followedIds = []}: OwnChoices = {},
): DirectoryRow[] {
  const words = searchWordsOf(query);
  const isWanted = ({title, ownerLogin}: ProjectSummary) =>
    hasWords(words, title, ownerLogin);
  const isFollowed = ({id}: ProjectSummary) => followedIds.includes(id);
  const isFolded = (project: ProjectSummary) =>
    project.closed && !isFollowed(project);

  function cardOf(owner: string, projects: ProjectSummary[]): CardRow[] {
    const open = projects.filter(project => !isFolded(project)).map(projectRow);
    const closed = projects.filter(isFolded).map(projectRow);
    if (words.length > 0 || closed.length === 0) {
      return [...open, ...closed];
    }
    const key = `closed ${owner}`;
    const isUnfolded = unfolded.includes(key);
    return [
      ...open,
      {type: 'closed', key, count: closed.length, isUnfolded},
      ...(isUnfolded ? closed : []),
    ];
  }

  function sectionOf(
    key: string,
    title: string,
    projects: ProjectSummary[],
  ): DirectoryRow[] {
    const card = cardOf(key, projects.filter(isWanted)).map(
      (row, index, all) => ({
        ...row,
        first: index === 0,
        last: index === all.length - 1,
      }),
    );
    return card.length > 0 ? [{type: 'owner', key, title}, ...card] : [];
  }

  const others = [
    ...organizations.flatMap(({projects}) => projects),
    ...opened,
  ];
  const logins = union(others.map(({ownerLogin}) => ownerLogin));
  const sections = [
    {key: 'viewer', title: 'Personal', projects: personal},
    ...sortedByName(logins, login => login).map(login => ({
      key: `@${login}`,
      title: login,
      projects: others.filter(({ownerLogin}) => ownerLogin === login),
    })),
  ];
  return withFirst(sections, ({projects}) => projects.some(isFollowed)).flatMap(
    ({key, title, projects}) =>
      sectionOf(key, title, withFirst(projects, isFollowed)),
  );
}
