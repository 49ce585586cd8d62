import {View} from 'react-native';
import type {Content} from '../../../domain/content';
import {
  addSubIssueTitled,
  subIssueTitles,
} from '../../../stores/content/newSubIssues';
import {useProjectDisabledReason} from '../../../stores/edit/disabledReasons';
import {useProject} from '../../../stores/records/recordStore';
import {useAccount} from '../../../stores/scope';
import {useUnsentString} from '../../../stores/unsentKind';
import {TitleForm} from '../quickAdd';
import {useSubIssueObstacle} from './useSubIssueObstacle';

const LABELS = {
  field: 'Sub-issue title',
  add: 'Create sub-issue',
  close: 'Stop adding sub-issues',
};

export function SubIssueForm({
  parent,
  projectId,
  onClose,
}: {
  parent: Content;
  /** The project that the person came from. */
  projectId?: string;
  onClose(): void;
}) {
  const account = useAccount();
  const [title, setTitle] = useUnsentString(subIssueTitles, parent.id);
  const project = useProject(projectId);
  const mayJoin = !useProjectDisabledReason(project);
  const obstacle = useSubIssueObstacle(parent);
  return (
    <View role="form" aria-label="New sub-issue" className="-mt-3">
      <TitleForm
        heading={`New sub-issue in ${parent.repository?.nameWithOwner}`}
        labels={LABELS}
        title={title}
        hint={obstacle}
        disabled={Boolean(obstacle)}
        disabledHint={obstacle}
        onChange={setTitle}
        onAdd={entered =>
          addSubIssueTitled(
            account,
            parent,
            entered,
            mayJoin ? project?.id : undefined,
          )
        }
        onClose={onClose}
      />
    </View>
  );
}
