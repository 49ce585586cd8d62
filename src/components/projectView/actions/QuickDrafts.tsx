import {useState} from 'react';
import {ScrollView} from 'react-native';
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
import {Notice} from '../../common';
import {CreationQuestion} from '../../content/editor';
import {KeptTitle, type TitleStatus} from '../../content/quickAdd';
import {useItemControls} from '../itemsContext';

const isMade = ({value}: QuickDraft) => value.attempt?.itemId !== undefined;

function statusOf(draft: QuickDraft): TitleStatus {
  if (isMade(draft)) {
    return 'unfinished';
  }
  return draft.value.attempt ? 'unconfirmed' : 'unsent';
}

function KeptDraft({isSending, ...draft}: QuickDraft & {isSending: boolean}) {
  const account = useAccount();
  const {disabledReason} = useItemControls();
  const [failure, setFailure] = useState<Failure>();

  async function send(answers?: CreationAnswers) {
    const outcome = await sendQuickDraft(account, draft, answers);
    setFailure(outcome.ok ? undefined : outcome.failure);
  }

  return (
    <>
      <KeptTitle
        title={draft.value.title}
        status={isSending ? 'sending' : statusOf(draft)}
        disabledReason={disabledReason}
        onRetry={() => send()}
        onDiscard={quickDrafts.at(account, draft.id).discard}
      />
      <CreationQuestion
        failure={failure}
        onAnswer={send}
        onClose={() => setFailure(undefined)}
      />
    </>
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
