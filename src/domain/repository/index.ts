import type {Repository} from '../content';
import {linkedPath} from '../content/reference';
import type {Entry} from '../project';

/** A repository that the viewer owns, collaborates on, or reaches through an organization. */
export interface ViewerRepository extends Repository {
  takesIssues: boolean;
  isInOrganization: boolean;
}

/** The repositories behind a project's items: most issues first, then most pull requests. */
export function usualRepositories(entries: Entry[]): Repository[] {
  const tallies = new Map<
    string,
    {repository: Repository; issues: number; all: number}
  >();
  for (const {content} of entries) {
    if (content?.repository) {
      const {repository, kind} = content;
      const tally = tallies.get(repository.id) ?? {
        repository,
        issues: 0,
        all: 0,
      };
      tally.issues += kind === 'issue' ? 1 : 0;
      tally.all += 1;
      tallies.set(repository.id, tally);
    }
  }
  return [...tallies.values()]
    .sort((a, b) => b.issues - a.issues || b.all - a.all)
    .map(({repository}) => repository);
}

/** Where an issue can be opened, the project's usual places first. */
export function issueRepositories(
  usual: Repository[],
  viewers: ViewerRepository[] = [],
): Repository[] {
  const byId = new Map(
    [...usual, ...viewers].map(({id, nameWithOwner}) => [
      id,
      {id, nameWithOwner},
    ]),
  );
  viewers
    .filter(({takesIssues}) => !takesIssues)
    .forEach(({id}) => byId.delete(id));
  return [...byId.values()];
}

export function ownerAndName(nameWithOwner: string) {
  const [owner = '', name = ''] = nameWithOwner.split('/');
  return {owner, name};
}

const NAME_WITH_OWNER = /^[@/]?([\w-]+) *\/ *([\w.-]+?)(?:\.git)?(?:\/|$)/;

/** Reads "owner/name" or a link on the GitHub host in use. */
export function parseRepositoryName(
  input: string,
  githubUrl: string,
): string | undefined {
  const text = input.normalize('NFKC').trim();
  const [, owner, name] =
    NAME_WITH_OWNER.exec(linkedPath(text, githubUrl) || text) ?? [];
  return name && `${owner}/${name}`;
}
