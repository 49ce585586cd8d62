import {useState} from 'react';
import {referenceOf, type Content} from '../../../domain/content';
import {
  neighbourFor,
  type Direction,
  type IssueRelation,
} from '../../../domain/content/relations';
import {disabledText} from '../../../domain/disabledReason';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {setRelated} from '../../../stores/content/relationEdits';
import {moveSubIssue} from '../../../stores/content/subIssueMoves';
import {useIsPending} from '../../../stores/edit';
import {useAccount} from '../../../stores/scope';
import {
  ActionSheet,
  IconButton,
  type IconName,
  type SheetAction,
} from '../../common';

const MOVES: {direction: Direction; label: string; icon: IconName}[] = [
  {direction: 'top', label: 'Move to top', icon: 'arrow-up-to-line'},
  {direction: 'up', label: 'Move up', icon: 'arrow-up'},
  {direction: 'down', label: 'Move down', icon: 'arrow-down'},
  {direction: 'bottom', label: 'Move to bottom', icon: 'arrow-down-to-line'},
];

const REMOVALS: Record<IssueRelation, string> = {
  subIssues: 'Remove sub-issue',
  parent: 'Remove parent',
  blockedBy: 'Remove blocker',
  blocking: 'Stop blocking it',
};

interface RelatedMenuProps {
  issue: Content;
  relation: IssueRelation;
  other: Content;
  /** The list that holds `other`. */
  ids: string[];
}

export function RelatedMenu({ids, ...link}: RelatedMenuProps) {
  const {issue, relation, other} = link;
  const account = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const obstacle = disabledText(useContentDisabledReason(issue, 'relations'));
  const moves = MOVES.filter(
    ({direction}) =>
      relation === 'subIssues' && neighbourFor(ids, other.id, direction),
  ).map(({direction, ...look}) => ({
    ...look,
    onPress: () =>
      moveSubIssue(account, {
        issueId: issue.id,
        subIssueId: other.id,
        to: direction,
      }),
  }));
  const removal: SheetAction = {
    label: REMOVALS[relation],
    icon: 'unlink',
    onPress: () => setRelated(account, link, false),
  };
  return (
    <>
      <IconButton
        icon="ellipsis"
        variant="plain"
        label={`Actions for ${referenceOf(other)}`}
        pending={useIsPending(other.id)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={referenceOf(other)}
          subtitle={other.title}
          actions={[...moves, removal].map(action => ({
            ...action,
            disabled: Boolean(obstacle),
            detail: obstacle,
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
