import {useState} from 'react';
import {View} from 'react-native';
import type {Content} from '../../../domain/content';
import {
  idsRelatedBy,
  limitProblem,
  type IssueRelation,
} from '../../../domain/content/relations';
import {disabledText} from '../../../domain/disabledReason';
import {contentDetail} from '../../../stores/content/contentDetail';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {setRelated, useIsRelating} from '../../../stores/content/relationEdits';
import {relations} from '../../../stores/content/relations';
import {useResource} from '../../../stores/resource';
import {useAccount} from '../../../stores/scope';
import {ActionSheet, Chip, type IconName} from '../../common';
import {IssuePicker} from '../properties';

interface Linking {
  relation: IssueRelation;
  label: string;
  icon: IconName;
}

const HIERARCHY: Linking[] = [
  {relation: 'subIssues', label: 'Add existing sub-issue', icon: 'list-tree'},
  {relation: 'parent', label: 'Set parent', icon: 'corner-left-up'},
];

const DEPENDENCIES: Linking[] = [
  {relation: 'blockedBy', label: 'Mark as blocked by', icon: 'ban'},
  {relation: 'blocking', label: 'Mark as blocking', icon: 'arrow-right'},
];

interface RelationButtonsProps {
  issue: Content;
  /** Missing where the sub-issues' card has the button. */
  onAddSubIssue?(): void;
}

export function RelationButtons({issue, onAddSubIssue}: RelationButtonsProps) {
  const account = useAccount();
  const related = useResource(relations, issue.id).data ?? {};
  const detail = useResource(contentDetail, issue.id).data;
  const hint = disabledText(useContentDisabledReason(issue, 'relations'));
  const [sheet, setSheet] = useState<'menu' | Linking>();
  const close = () => setSheet(undefined);
  const chip = {variant: 'dashed', hint, disabled: Boolean(hint)} as const;

  function actionFor(linking: Linking) {
    const {relation, ...look} = linking;
    const problem = limitProblem(relation, related[relation]?.length ?? 0);
    return {
      ...look,
      disabled: Boolean(problem),
      detail: problem,
      onPress: () => setSheet(linking),
    };
  }

  return (
    <View className="-mb-1.5 flex-row flex-wrap gap-x-2 pt-2.5">
      {onAddSubIssue && (
        <Chip
          {...chip}
          icon="plus"
          label="Add sub-issue"
          onPress={onAddSubIssue}
        />
      )}
      <Chip
        {...chip}
        icon="link"
        label="Link an issue"
        pending={useIsRelating(issue.id)}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title="Link an issue"
          subtitle={issue.title}
          actions={[
            ...HIERARCHY,
            ...(detail?.lacksBlockers ? [] : DEPENDENCIES),
          ].map(actionFor)}
          onClose={close}
        />
      )}
      {typeof sheet === 'object' && (
        <IssuePicker
          title={sheet.label}
          subtitle={issue.title}
          excludedIds={[issue.id, ...idsRelatedBy(related, sheet.relation)]}
          onPick={other =>
            setRelated(account, {issue, relation: sheet.relation, other}, true)
          }
          onClose={close}
        />
      )}
    </View>
  );
}
