import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {disabledText} from '../../../domain/disabledReason';
import type {Group} from '../../../domain/projectView/grouping';
import {countOf} from '../../../domain/text';
import {isUnconfirmed} from '../../../stores/content/createItem';
import {
  isMeantFor,
  useQuickAdd,
  useQuickDrafts,
  type QuickDraft,
} from '../../../stores/projectView/quickAddStore';
import {useUnsentText} from '../../../stores/unsentTextStore';
import {Button, Icon, IconButton, Notice, Spinner, Text} from '../../common';
import {ResendDialog} from '../../content/editor';
import {useItemControls} from '../itemsContext';

function KeptDraft({draft, group}: {draft: QuickDraft; group: Group}) {
  const {disabledReason} = useItemControls();
  const isSending = useQuickAdd(state => state.sending.includes(draft.key));
  const send = useQuickAdd(state => state.send);
  const discard = useUnsentText(state => state.discard);
  const [isAsking, setIsAsking] = useState(false);

  async function retry() {
    const outcome = await send(draft, group);
    setIsAsking(!outcome.ok && isUnconfirmed(outcome.failure));
  }

  return (
    <View className="min-h-8 flex-row items-center gap-2 pl-1">
      {isSending ? (
        <Spinner label="Adding" />
      ) : (
        <Icon name="circle-alert" tone="bad" />
      )}
      <View className="flex-1">
        <Text size="footnote" tone="ink-soft" numberOfLines={2} selectable>
          {draft.title}
        </Text>
        {!isSending && (
          <Text size="caption" tone="bad">
            Not added
          </Text>
        )}
      </View>
      {!isSending && (
        <View className="-mr-[3px] flex-row items-center">
          <Button
            label="Retry"
            aria-label={`Retry ${draft.title}`}
            variant="plain"
            compact
            disabled={Boolean(disabledReason)}
            hint={disabledText(disabledReason)}
            onPress={retry}
          />
          <IconButton
            icon="trash-2"
            label={`Discard ${draft.title}`}
            variant="plain"
            onPress={() => discard(draft.key)}
          />
        </View>
      )}
      {isAsking && (
        <ResendDialog
          onConfirm={() => send(draft, group, {mayResend: true})}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}

interface QuickDraftsProps {
  groups: readonly Group[];
  /** Takes the drafts whose own group is gone. */
  openGroup: Group;
}

/** The titles that were entered and that GitHub doesn't have yet. */
export function QuickDrafts({groups, openGroup}: QuickDraftsProps) {
  const drafts = useQuickDrafts(useItemControls().scopeKey);
  return drafts.length > 0 ? (
    <ScrollView
      keyboardShouldPersistTaps="always"
      className="mb-1.5 max-h-36 grow-0">
      {drafts.map(draft => (
        <KeptDraft
          key={draft.key}
          draft={draft}
          group={groups.find(group => isMeantFor(draft, group)) ?? openGroup}
        />
      ))}
    </ScrollView>
  ) : null;
}

/** Leads back to titles that were left behind when quick add closed. */
export function UnsentDraftsNotice({groups}: Pick<QuickDraftsProps, 'groups'>) {
  const {scopeKey, startAdding} = useItemControls();
  const sending = useQuickAdd(state => state.sending);
  const drafts = useQuickDrafts(scopeKey).filter(
    ({key}) => !sending.includes(key),
  );
  const [first] = drafts;
  const group =
    first && (groups.find(it => isMeantFor(first, it)) ?? groups[0]);
  return group ? (
    <Notice
      tone="caution"
      title={`${countOf(drafts.length, 'draft')} ${drafts.length > 1 ? 'weren’t' : 'wasn’t'} added`}
      action={{label: 'Show', onPress: () => startAdding(group)}}
      className="mx-4 my-1.5"
    />
  ) : null;
}
