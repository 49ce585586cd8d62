import {useState} from 'react';
import type {Content} from '../../domain/content';
import {lastOfEach} from '../../domain/lists';
import type {ReviewerNames} from '../../domain/review';
import {contentDetail} from '../../stores/content/contentDetail';
import {useChoices} from '../../stores/repository/choices';
import {useHeldState} from '../../stores/resource';
import {setReviewRequests, useTeamChoices} from '../../stores/review/reviewers';
import {useAccount} from '../../stores/scope';
import {Avatar, Icon, matchingOptions, Picker} from '../common';

/** No login has a slash. */
const TEAM = 'team/';

interface ReviewerPickerProps {
  content: Content;
  requested: ReviewerNames;
  onClose(): void;
}

export function ReviewerPicker({
  content,
  requested,
  onClose,
}: ReviewerPickerProps) {
  const account = useAccount();
  const [typed, setTyped] = useState('');
  // As in a mention: @login or @organization/team.
  const query = typed.trim().replace(/^@?(.*\/)?/, '');
  const author = useHeldState(contentDetail, content.id).data?.author;
  const repositoryId = content.repository?.id;
  const {choices, ...people} = useChoices('assignees', repositoryId, query);
  const teams = useTeamChoices(repositoryId, query);
  const unavailable = [author?.login, ...requested.logins];

  const options = [
    ...lastOfEach(choices, ({id}) => id)
      .filter(({login, isBot}) => !isBot && !unavailable.includes(login))
      .map(person => ({
        id: person.login,
        label: person.login,
        detail: person.name ?? undefined,
        leading: <Avatar person={person} />,
      })),
    ...(teams.data ?? [])
      .filter(slug => !requested.teams.includes(slug))
      .map(slug => ({
        id: TEAM + slug,
        label: slug,
        detail: 'Team',
        leading: <Icon name="users" size={20} />,
      })),
  ];

  function request(ids: string[]) {
    const logins = ids.filter(id => !id.startsWith(TEAM));
    const slugs = ids
      .filter(id => id.startsWith(TEAM))
      .map(id => id.slice(TEAM.length));
    setReviewRequests(account, content, {logins, teams: slugs}, true);
  }

  return (
    <Picker
      title="Request reviewers"
      multiple
      isRequired
      options={matchingOptions(options, query)}
      search={{value: typed, onChange: setTyped}}
      loading={people.loading || (teams.isLoading && !teams.data)}
      failure={people.failure ?? teams.failure}
      onRetry={people.failure ? people.onRetry : teams.refresh}
      onEndReached={people.onEndReached}
      emptyText="Nobody is left to ask"
      onPick={request}
      onClose={onClose}
    />
  );
}
