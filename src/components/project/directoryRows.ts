import type {ProjectSummary} from '../../domain/project';
import {fold, sortedByName} from '../../domain/text';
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

/**
 * A section for each owner that has projects. Closed ones stay behind a row
 * until its key is in `unfolded`, or a search finds them.
 */
export function directoryRows(
  {personal, organizations}: ProjectDirectory,
  query: string,
  unfolded: readonly string[],
): DirectoryRow[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  const isWanted = ({title}: ProjectSummary) => {
    const text = fold(title);
    return words.every(word => text.includes(word));
  };

  function cardOf(owner: string, projects: ProjectSummary[]): CardRow[] {
    const open = projects.filter(project => !project.closed).map(projectRow);
    const closed = projects.filter(project => project.closed).map(projectRow);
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

  return [
    ...sectionOf('viewer', 'Personal', personal),
    ...sortedByName(organizations, ({login}) => login).flatMap(
      ({login, projects}) => sectionOf(`@${login}`, login, projects),
    ),
  ];
}
