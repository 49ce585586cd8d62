import {searchWithin} from '../../api/github/search/search';
import {required} from '../../api/github/transport/answer';
import {nextCursor, nodesOf} from '../../api/github/transport/paging';
import {fetchLinkedRepositories} from '../../api/github/triage/linkedRepositories';
import {union} from '../../domain/lists';
import {ownerAndName, usualRepositories} from '../../domain/repository';
import {entriesOf} from '../records/entries';
import {recordsOf} from '../records/recordStore';
import {defineResource} from '../resource';

const MAX_REPOSITORIES = 20;
const PAGE_SIZE = 50;

/** A page of the open issues that a project lacks, newest first. Load the project's items before. */
export const outsideIssues = defineResource<
  {projectId: string; after?: string},
  {contentIds: string[]; next?: string}
>({
  name: 'outsideIssues',
  staleAfterMs: 10 * 60_000,
  holds: ({contentIds}) => ({contentIds}),

  async fetch({projectId, after}, {account, github, put}) {
    const records = recordsOf(account);
    const {ownerLogin, number} = required(records.projects.get(projectId));
    // One item from somebody else's repository doesn't make all its issues the project's.
    const used = usualRepositories(entriesOf(records, [projectId]))
      .map(({nameWithOwner}) => nameWithOwner)
      .filter(name => ownerAndName(name).owner === ownerLogin);
    const scopes = union(
      await fetchLinkedRepositories(github, projectId, MAX_REPOSITORIES),
      used,
    )
      .slice(0, MAX_REPOSITORIES)
      .map(name => `repo:${name}`);
    if (scopes.length === 0) {
      return {contentIds: []};
    }
    const page = await searchWithin(
      github,
      scopes,
      `is:issue is:open archived:false -project:${ownerLogin}/${number} sort:created-desc`,
      {first: PAGE_SIZE, after},
    );
    const contents = nodesOf(page);
    put({contents});
    return {contentIds: contents.map(({id}) => id), next: nextCursor(page)};
  },
});
