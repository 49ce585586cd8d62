import {useMemo, useState} from 'react';
import type {Content} from '../../../domain/content';
import {choiceName} from '../../../domain/content/detail';
import {usualRepositories} from '../../../domain/repository';
import {distinctByName} from '../../../domain/text';
import {setIssueType, setMilestone} from '../../../stores/content/contentEdits';
import {setAssignees, setLabels} from '../../../stores/content/listEdits';
import {askedContent, pendingStepsOf} from '../../../stores/edit';
import {useDraftHome} from '../../../stores/projectItem/memberEntries';
import {useProjectEntries} from '../../../stores/records/entries';
import {useAccount} from '../../../stores/scope';
import {PropertyPicker} from './PropertyPicker';

interface ContentPickerProps {
  content: Content;
  onClose(): void;
}

/** What the person had last asked for on opening, so that a refresh meanwhile isn't taken for an edit. */
function useOpenedWith(content: Content): Content {
  const account = useAccount();
  const [seen] = useState(() => askedContent(pendingStepsOf(account), content));
  return seen;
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

function AssigneePicker({content, onClose}: ContentPickerProps) {
  const account = useAccount();
  const seen = useOpenedWith(content);
  const {repositoryId, colleagues} = useAssigneeSource(content);
  return (
    <PropertyPicker
      property="assignees"
      repositoryId={repositoryId}
      pinned={[...seen.assignees, account.viewer, ...colleagues]}
      selectedNames={seen.assignees.map(choiceName)}
      isOffered={({isBot}) => !isBot || content.kind !== 'draft'}
      onPick={people => setAssignees(account, seen, people)}
      onClose={onClose}
    />
  );
}

function LabelPicker({content, onClose}: ContentPickerProps) {
  const account = useAccount();
  const seen = useOpenedWith(content);
  return (
    <PropertyPicker
      property="labels"
      repositoryId={content.repository?.id}
      pinned={seen.labels}
      selectedNames={seen.labels.map(choiceName)}
      onPick={labels => setLabels(account, seen, labels)}
      onClose={onClose}
    />
  );
}

function MilestonePicker({content, onClose}: ContentPickerProps) {
  const account = useAccount();
  const {milestone} = useOpenedWith(content);
  return (
    <PropertyPicker
      property="milestone"
      repositoryId={content.repository?.id}
      pinned={milestone && [milestone]}
      selectedNames={milestone && [milestone.title]}
      onPick={([picked]) => setMilestone(account, content, picked)}
      onClose={onClose}
    />
  );
}

function IssueTypePicker({content, onClose}: ContentPickerProps) {
  const account = useAccount();
  const {issueType} = useOpenedWith(content);
  return (
    <PropertyPicker
      property="issueType"
      repositoryId={content.repository?.id}
      selectedNames={issueType ? [issueType] : []}
      onPick={([picked]) => setIssueType(account, content, picked)}
      onClose={onClose}
    />
  );
}

export const CONTENT_PICKERS = {
  assignees: AssigneePicker,
  labels: LabelPicker,
  milestone: MilestonePicker,
  issueType: IssueTypePicker,
};
