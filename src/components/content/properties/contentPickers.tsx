import {useMemo, useState} from 'react';
import type {Content} from '../../../domain/content';
import {usualRepositories} from '../../../domain/repository';
import {distinctByName} from '../../../domain/text';
import {
  setIssueType,
  setListed,
  setMilestone,
} from '../../../stores/content/contentEdits';
import {useDraftHome} from '../../../stores/projectItem/memberEntries';
import {useProjectEntries} from '../../../stores/records/entries';
import {useAccount} from '../../../stores/scope';
import {Avatar, Icon, LabelDot, OptionDot} from '../../common';
import {RepositoryChoices} from './RepositoryChoices';

export interface ContentPickerProps {
  content: Content;
  onClose(): void;
}

/** Holds the list as it was on opening, so that a refresh meanwhile isn't taken for an edit. */
function useListPicker(content: Content, list: 'assignees' | 'labels') {
  const account = useAccount();
  const [seen] = useState(content);
  return {
    multiple: true,
    isSelected: (choice: {id: string}) =>
      seen[list].some(({id}) => id === choice.id),
    onPick: (ids: string[]) => setListed(account, seen, list, ids),
  };
}

/** A draft has no repository, so its project's people and usual repository stand in. */
function useAssigneeSource(content: Content) {
  const {repository} = content;
  const projectId = useDraftHome(content)?.projectId;
  const entries = useProjectEntries(projectId);
  return useMemo(
    () => ({
      repositoryId: (repository ?? usualRepositories(entries)[0])?.id,
      colleagues: distinctByName(
        entries.flatMap(entry => entry.content?.assignees ?? []),
        ({login}) => login,
      ),
    }),
    [repository, entries],
  );
}

export function AssigneePicker({content, onClose}: ContentPickerProps) {
  const {viewer} = useAccount();
  const {repositoryId, colleagues} = useAssigneeSource(content);
  return (
    <RepositoryChoices
      {...useListPicker(content, 'assignees')}
      title="Assignees"
      property="assignees"
      repositoryId={repositoryId}
      pinned={[...content.assignees, viewer, ...colleagues]}
      isOffered={({isBot}) => !isBot || content.kind !== 'draft'}
      describe={person => ({
        label: person.login,
        detail: person.isBot ? 'Bot' : (person.name ?? undefined),
        leading: <Avatar person={person} size={24} />,
      })}
      onClose={onClose}
    />
  );
}

export function LabelPicker({content, onClose}: ContentPickerProps) {
  return (
    <RepositoryChoices
      {...useListPicker(content, 'labels')}
      title="Labels"
      property="labels"
      repositoryId={content.repository?.id}
      pinned={content.labels}
      describe={({name, color, description}) => ({
        label: name,
        detail: description ?? undefined,
        leading: <LabelDot color={color} />,
      })}
      emptyText="This repository has no labels"
      onClose={onClose}
    />
  );
}

export function MilestonePicker({content, onClose}: ContentPickerProps) {
  const account = useAccount();
  const {milestone} = content;
  return (
    <RepositoryChoices
      title="Milestone"
      property="milestone"
      repositoryId={content.repository?.id}
      pinned={milestone && [milestone]}
      isSelected={({id}) => id === milestone?.id}
      describe={({title, closed, dueOn}) => ({
        label: title,
        detail: closed
          ? 'Closed'
          : dueOn
            ? `Due ${dueOn.slice(0, 10)}`
            : undefined,
        leading: <Icon name="milestone" size={16} tone="ink-faint" />,
      })}
      emptyText="This repository has no milestones"
      onPick={([id]) =>
        id !== milestone?.id && setMilestone(account, content, id)
      }
      onClose={onClose}
    />
  );
}

export function IssueTypePicker({content, onClose}: ContentPickerProps) {
  const account = useAccount();
  return (
    <RepositoryChoices
      title="Type"
      property="issueType"
      repositoryId={content.repository?.id}
      isSelected={({name}) => name === content.issueType}
      describe={({name, color}) => ({
        label: name,
        leading: <OptionDot color={color} />,
      })}
      emptyText="This organization has no issue types"
      onPick={(ids, offered) => {
        const type = offered.find(({id}) => ids.includes(id));
        if (type?.name !== content.issueType) {
          setIssueType(account, content, type);
        }
      }}
      onClose={onClose}
    />
  );
}
