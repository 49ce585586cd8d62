import {fetchReviewSummary} from '../../api/github/review/review';
import {
  fetchRequestedTeams,
  fetchTeamChoices,
  sendReviewRequests,
} from '../../api/github/review/reviewers';
import {LARGEST_PAGE} from '../../api/github/transport/paging';
import type {Content} from '../../domain/content';
import {requestedLogins, type ReviewerNames} from '../../domain/review';
import {defineStep, runStep, type StepMaker} from '../edit';
import {correctMyWork} from '../myWork/myWork';
import {defineResource, loaderOf, useResource} from '../resource';
import {useAccount, type Account} from '../scope';
import {useDebouncedValue} from '../useDebouncedValue';
import {reviewSummary} from './review';

/** Their slugs, by the id of a pull request. Needs organization scope. */
export const requestedTeams = defineResource<string, string[]>({
  name: 'requestedTeams',
  fetch: (id, {github}) => fetchRequestedTeams(github, id),
});

const teamChoices = defineResource<{id: string; query?: string}, string[]>({
  name: 'teamChoices',
  isCached: false,
  fetch: ({id, query}, {github}) => fetchTeamChoices(github, id, query),
});

/** The teams of a repository's organization. GitHub searches only where one page doesn't hold them all. */
export function useTeamChoices(id: string | undefined, searchText: string) {
  const source = useAccount().access.readOrganizations && id ? {id} : undefined;
  const first = useResource(teamChoices, source);
  const query = useDebouncedValue(
    first.data?.length === LARGEST_PAGE ? searchText.trim() : '',
  );
  return useResource(
    teamChoices,
    source && query ? {...source, query} : source,
  );
}

interface RequestEdit extends ReviewerNames {
  content: Content;
  isRequested: boolean;
}

async function isApplied(
  {github}: Account,
  {content: {id}, logins, teams, isRequested}: RequestEdit,
) {
  const {summary} = await fetchReviewSummary(github, id);
  const people = requestedLogins(summary.reviewers);
  const slugs = teams.length > 0 ? await fetchRequestedTeams(github, id) : [];
  return (
    logins.every(login => people.includes(login) === isRequested) &&
    teams.every(slug => slugs.includes(slug) === isRequested)
  );
}

const requestStep: StepMaker<RequestEdit, true> = defineStep({
  target: ({content}) => ({id: content.id, aspect: 'reviewers'}),

  plan(account, edit) {
    const {content, logins, teams, isRequested} = edit;
    return {
      send: github =>
        sendReviewRequests(github, content, edit, isRequested).then(() => true),
      readBack: async () => (await isApplied(account, edit)) || undefined,
      apply: () =>
        Promise.all([
          loaderOf(account, reviewSummary, content.id).load('changed'),
          teams.length > 0 &&
            loaderOf(account, requestedTeams, content.id).load('changed'),
          logins.includes(account.viewer.login) &&
            correctMyWork(account, {
              bucket: 'review_requested',
              contentId: content.id,
              belongs: isRequested,
            }),
        ]),
    };
  },
});

/** Requests reviews from those named, or withdraws the requests. Everyone else stays. */
export const setReviewRequests = (
  account: Account,
  content: Content,
  {logins = [], teams = []}: Partial<ReviewerNames>,
  isRequested: boolean,
) => runStep(account, requestStep({content, logins, teams, isRequested}));
