import type {Repository} from '../../../domain/content';
import {useIssueRepositories} from '../../../stores/repository/viewerRepositories';
import {Icon, Picker} from '../../common';

interface RepositoryPickerProps {
  /** This project's usual repositories come first. */
  projectId: string;
  title?: string;
  selected?: Repository;
  onPick(repository: Repository): void;
  onClose(): void;
}

export function RepositoryPicker({
  projectId,
  title = 'Repository',
  selected,
  onPick,
  onClose,
}: RepositoryPickerProps) {
  const {resource, choices} = useIssueRepositories(projectId);
  return (
    <Picker
      title={title}
      options={choices.map(({id, nameWithOwner}) => ({
        id,
        label: nameWithOwner,
        leading: <Icon name="book-marked" size={16} tone="ink-faint" />,
      }))}
      selected={selected && [selected.id]}
      searchable
      loading={resource.isLoading}
      failure={resource.failure}
      onRetry={resource.refresh}
      emptyText="None of your repositories takes issues"
      onPick={([id]) =>
        choices
          .filter(choice => choice.id === id)
          .forEach(choice => onPick(choice))
      }
      onClose={onClose}
    />
  );
}
