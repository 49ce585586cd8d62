import {useState} from 'react';
import type {Repository} from '../../../domain/content';
import {lastOfEach} from '../../../domain/lists';
import {issueRepositories} from '../../../domain/repository';
import {
  useIssueRepositories,
  useTypedRepository,
} from '../../../stores/repository/viewerRepositories';
import {Icon, matchingOptions, Picker} from '../../common';

interface RepositoryPickerProps {
  /** This project's usual repositories come first. */
  projectId?: string;
  title?: string;
  selected?: Repository;
  onPick(repository: Repository): void;
  onClose(): void;
}

const toOption = ({id, nameWithOwner}: Repository) => ({
  id,
  label: nameWithOwner,
  leading: <Icon name="book-marked" size={16} tone="ink-faint" />,
});

function whyEmpty({name, data}: ReturnType<typeof useTypedRepository>) {
  if (!name) {
    return 'Type owner/name to use any repository';
  }
  return data?.length
    ? `${name} takes no new issues`
    : `${name} doesn’t exist, or you can’t see it`;
}

export function RepositoryPicker({
  projectId,
  title = 'Repository',
  selected,
  onPick,
  onClose,
}: RepositoryPickerProps) {
  const {resource, choices} = useIssueRepositories(projectId);
  const [typed, setTyped] = useState('');
  const lookup = useTypedRepository(typed, choices);
  // Not matched against the text, since a renamed repository answers to its old name.
  const found = issueRepositories([], lookup.data);
  const matching = matchingOptions(choices.map(toOption), lookup.name ?? typed);
  return (
    <Picker
      title={title}
      options={lastOfEach([...matching, ...found.map(toOption)], ({id}) => id)}
      selected={selected && [selected.id]}
      search={{value: typed, onChange: setTyped}}
      loading={resource.isLoading || lookup.isLoading}
      failure={lookup.failure ?? resource.failure}
      onRetry={lookup.failure ? lookup.refresh : resource.refresh}
      emptyText="None of your repositories takes issues. Type owner/name to use another."
      noMatchText={whyEmpty(lookup)}
      onPick={([id]) => {
        const picked = [...choices, ...found].find(choice => choice.id === id);
        if (picked) {
          onPick(picked);
        }
      }}
      onClose={onClose}
    />
  );
}
