import type {Content} from '../../../domain/content';
import {limitProblem} from '../../../domain/content/relations';
import {disabledText} from '../../../domain/disabledReason';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {useNewSubIssues} from '../../../stores/content/newSubIssues';
import {relations} from '../../../stores/content/relations';
import {useResource} from '../../../stores/resource';

/** Why no further title can be entered now. Those that wait count towards GitHub's limit. */
export function useSubIssueObstacle(parent: Content): string | undefined {
  const disabledReason = useContentDisabledReason(parent, 'relations');
  const listed = useResource(relations, parent.id).data?.subIssues ?? [];
  const made = Math.max(listed.length, parent.subIssues?.total ?? 0);
  const waiting = useNewSubIssues(parent.id).length;
  return (
    disabledText(disabledReason) ?? limitProblem('subIssues', made + waiting)
  );
}
