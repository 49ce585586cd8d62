import {View} from 'react-native';
import type {Content} from '../../../domain/content';
import {
  addSubIssueTitled,
  subIssueTitles,
} from '../../../stores/content/newSubIssues';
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
  onClose,
}: {
  parent: Content;
  onClose(): void;
}) {
  const account = useAccount();
  const [title, setTitle] = useUnsentString(subIssueTitles, parent.id);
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
        onAdd={entered => addSubIssueTitled(account, parent, entered)}
        onClose={onClose}
      />
    </View>
  );
}
