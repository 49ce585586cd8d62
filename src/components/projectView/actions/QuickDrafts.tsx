import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {disabledText} from '../../../domain/disabledReason';
import type {Failure} from '../../../domain/failure';
import type {Group} from '../../../domain/projectView/grouping';
import {countOf} from '../../../domain/text';
import type {CreationAnswers} from '../../../stores/content/createItem';
import {
  isMeantFor,
  quickDrafts,
  sendQuickDraft,
  useQuickDrafts,
  type QuickDraft,
} from '../../../stores/projectView/quickAddStore';
import {useAccount} from '../../../stores/scope';
import {Button, Icon, IconButton, Notice, Spinner, Text} from '../../common';
import {CreationQuestion} from '../../content/editor';
import {useItemControls} from '../itemsContext';

const isMade = ({value}: QuickDraft) => value.attempt?.itemId !== undefined;

function problemOf(draft: QuickDraft): string {
  if (isMade(draft)) {
    return 'Added, but not finished';
  }
  return draft.value.attempt ? 'Not confirmed' : 'Not added';
}

function KeptDraft({isSending, ...draft}: QuickDraft & {isSending: boolean}) {
  const account = useAccount();
  const {disabledReason} = useItemControls();
  const [failure, setFailure] = useState<Failure>();
  const {title} = draft.value;

  async function send(answers?: CreationAnswers) {
    const outcome = await sendQuickDraft(account, draft, answers);
    setFailure(outcome.ok ? undefined : outcome.failure);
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
          {title}
        </Text>
        {!isSending && (
          <Text size="caption" tone="bad">
            {problemOf(draft)}
          </Text>
        )}
      </View>
      {!isSending && (
        <View className="-mr-[3px] flex-row items-center">
          <Button
            label="Retry"
            aria-label={`Retry ${title}`}
            variant="plain"
            compact
            disabled={Boolean(disabledReason)}
            hint={disabledText(disabledReason)}
            onPress={() => send()}
          />
          <IconButton
            icon="trash-2"
            label={`Discard ${title}`}
            variant="plain"
            onPress={quickDrafts.at(account, draft.id).discard}
          />
        </View>
      )}
      <CreationQuestion
        failure={failure}
        onAnswer={send}
        onClose={() => setFailure(undefined)}
      />
    </View>
  );
}

/** The titles that were entered and that GitHub doesn't have in full yet. */
export function QuickDrafts() {
  const drafts = useQuickDrafts(useItemControls().scopeKey);
  return drafts.length > 0 ? (
    <ScrollView
      keyboardShouldPersistTaps="always"
      className="mb-1.5 max-h-36 grow-0">
      {drafts.map(draft => (
        <KeptDraft key={draft.id} {...draft} />
      ))}
    </ScrollView>
  ) : null;
}

/** Leads back to titles that were left behind when quick add closed. */
export function UnsentDraftsNotice({groups}: {groups: readonly Group[]}) {
  const {scopeKey, startAdding} = useItemControls();
  const drafts = useQuickDrafts(scopeKey).filter(({isSending}) => !isSending);
  const [first] = drafts;
  const group =
    first && (groups.find(it => isMeantFor(first, it)) ?? groups[0]);
  const verb = drafts.some(isMade) ? 'finished' : 'added';
  return group ? (
    <Notice
      tone="caution"
      title={`${countOf(drafts.length, 'draft')} ${drafts.length > 1 ? 'weren’t' : 'wasn’t'} ${verb}`}
      action={{label: 'Show', onPress: () => startAdding(group)}}
      className="mx-4 my-1.5"
    />
  ) : null;
}
