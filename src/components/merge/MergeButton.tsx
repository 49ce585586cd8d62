import {useState} from 'react';
import {View} from 'react-native';
import type {Content} from '../../domain/content';
import {
  METHOD_LABELS,
  type MergeMethod,
  type MergeRequest,
} from '../../domain/merge';
import {
  availableMode,
  blockersOf,
  type MergeFacts,
} from '../../domain/merge/blockers';
import {useIsOnline} from '../../stores/deviceStore';
import {useIsPending} from '../../stores/edit';
import {setDraft} from '../../stores/merge/merging';
import {useAccount} from '../../stores/scope';
import {ActionSheet, IconButton, type SheetAction} from '../common';
import {WriteButton} from './WriteButton';

export type MergeChoice = Pick<MergeRequest, 'mode' | 'method'>;

const METHOD_DETAILS: Record<MergeMethod, string> = {
  merge: 'Keeps every commit, and adds a merge commit',
  squash: 'Combines the commits into one',
  rebase: 'Adds each commit on top of the base branch',
};

interface MergeButtonProps extends MergeFacts {
  content: Content;
  isSecondary?: boolean;
  onMerge(choice: MergeChoice): void;
}

/** The usual method, with the others and the way back to a draft beside it. */
export function MergeButton({
  onMerge,
  isSecondary,
  ...facts
}: MergeButtonProps) {
  const {id} = facts.content;
  const {methods, hasQueue, rights} = facts.merge;
  const account = useAccount();
  const isOnline = useIsOnline();
  const isConverting = useIsPending(id, 'draft');
  const [isChoosing, setIsChoosing] = useState(false);
  const mode = availableMode(facts);
  const [usual = 'merge'] = methods;
  const label = mode === 'auto' ? 'Enable auto-merge' : METHOD_LABELS[usual];

  const toDraft: SheetAction = {
    label: 'Convert to draft',
    icon: 'git-pull-request-draft',
    onPress: () => setDraft(account, id, true),
  };
  if (!rights.merge) {
    return (
      rights.setDraft && (
        <WriteButton {...toDraft} target={{id, aspect: 'draft'}} />
      )
    );
  }

  const options: SheetAction[] = [
    ...(mode && !hasQueue
      ? methods.map(method => ({
          label: METHOD_LABELS[method],
          detail: METHOD_DETAILS[method],
          icon: 'git-merge' as const,
          onPress: () => onMerge({mode, method}),
        }))
      : []),
    ...(rights.setDraft ? [toDraft] : []),
  ];
  return (
    <View className="flex-row items-center gap-2">
      <WriteButton
        target={{id, aspect: 'merge'}}
        label={hasQueue ? 'Merge when ready' : label}
        icon="git-merge"
        variant={
          mode && mode !== 'auto' && !isSecondary ? 'primary' : 'secondary'
        }
        disabled={!mode}
        hint={blockersOf(facts)[0]?.text}
        onPress={() => mode && onMerge({mode, method: usual})}
        className="flex-1"
      />
      {options.length > 0 && (
        <IconButton
          label="Merge options"
          icon="chevron-down"
          busy={isConverting}
          disabled={!isOnline}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <ActionSheet
          title="Merge options"
          actions={options}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}
