import {View} from 'react-native';
import type {Content} from '../../../domain/content';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {
  newSubIssues,
  sendNewSubIssues,
  useNewSubIssues,
} from '../../../stores/content/newSubIssues';
import {useAccount} from '../../../stores/scope';
import {Row} from '../../common';
import {KeptTitle} from '../quickAdd';
import {useSubIssueObstacle} from './useSubIssueObstacle';

export function NewSubIssues({
  parent,
  onAdd,
}: {
  parent: Content;
  onAdd(): void;
}) {
  const account = useAccount();
  const disabledReason = useContentDisabledReason(parent, 'relations');
  const obstacle = useSubIssueObstacle(parent);
  return (
    <>
      {useNewSubIssues(parent.id).map(({id, ...kept}) => (
        <View
          key={id}
          className="min-h-12 justify-center border-b border-line py-0.5 pl-2.5 pr-1">
          <KeptTitle
            {...kept}
            disabledReason={disabledReason}
            onRetry={() => sendNewSubIssues(account, parent)}
            onDiscard={newSubIssues.at(account, id).discard}
          />
        </View>
      ))}
      <Row
        icon="plus"
        label="Add sub-issue"
        aria-label="Add sub-issue"
        tone="brand-ink"
        trailingIcon={null}
        detail={disabledReason ? undefined : obstacle}
        hint={obstacle}
        disabled={Boolean(obstacle)}
        onPress={onAdd}
      />
    </>
  );
}
