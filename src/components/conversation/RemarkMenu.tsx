import {useState} from 'react';
import {loginOf} from '../../domain/content';
import {withQuote, type Remark} from '../../domain/conversation';
import {
  beginRevision,
  conversation,
  hasChanges,
  removeRemark,
  setPostText,
  unsentPost,
  useRevision,
} from '../../stores/conversation';
import {useConversationBarrier} from '../../stores/edits/barriers';
import {useIsPending} from '../../stores/edits/editStore';
import {loaderOf} from '../../stores/resource';
import {useAccount, useServices} from '../../stores/scope';
import {
  ActionSheet,
  ConfirmDialog,
  IconButton,
  type SheetAction,
} from '../common';
import {useOpenLink} from '../markdown';

interface RemarkMenuProps {
  remark: Remark;
  contentId: string;
}

const unless = (obstacle: string | undefined) => ({
  disabled: Boolean(obstacle),
  detail: obstacle,
});

function RemarkActions({
  remark,
  contentId,
  title,
  onDelete,
  onClose,
}: RemarkMenuProps & {title: string; onDelete(): void; onClose(): void}) {
  const account = useAccount();
  const {clipboard} = useServices();
  const openLink = useOpenLink();
  const revision = useRevision(contentId);
  const barrier = useConversationBarrier(
    loaderOf(account, conversation, contentId).state().data?.barrier,
  );
  const unfinished = revision && 'Save or cancel your edit first';
  const post = {kind: 'comment', contentId} as const;

  const actions: (SheetAction | false)[] = [
    remark.body !== '' && {
      label: 'Quote reply',
      icon: 'quote',
      ...unless(barrier ?? unfinished),
      onPress: () =>
        setPostText(
          account,
          post,
          withQuote(unsentPost(account, post).text, remark.body),
        ),
    },
    remark.body !== '' && {
      label: 'Copy text',
      icon: 'copy',
      onPress: () => clipboard.copy(remark.body),
    },
    {
      label: 'Open on GitHub',
      icon: 'external-link',
      onPress: () => openLink({url: remark.url}),
    },
    remark.isOwn &&
      remark.canUpdate &&
      remark.body !== '' && {
        label: 'Edit',
        icon: 'pencil',
        ...unless(
          barrier ??
            (revision && hasChanges(revision) ? unfinished : undefined),
        ),
        onPress: () => beginRevision(account, contentId, remark),
      },
    remark.isOwn &&
      remark.canDelete && {
        label: 'Delete',
        icon: 'trash-2',
        destructive: true,
        ...unless(barrier),
        onPress: onDelete,
      },
  ];
  return (
    <ActionSheet
      title={title}
      actions={actions.filter(action => action !== false)}
      onClose={onClose}
    />
  );
}

export function RemarkMenu({remark, contentId}: RemarkMenuProps) {
  const account = useAccount();
  const isPending = useIsPending(remark.id, 'removal');
  const [open, setOpen] = useState<'actions' | 'confirmation'>();
  const close = () => setOpen(undefined);
  const author = loginOf(remark.author);
  const title = `${author}’s ${remark.kind === 'review' ? 'review' : 'comment'}`;
  return (
    <>
      <IconButton
        icon="ellipsis"
        label={`Actions for ${title}`}
        variant="plain"
        busy={isPending}
        onPress={() => setOpen('actions')}
      />
      {open === 'actions' && (
        <RemarkActions
          remark={remark}
          contentId={contentId}
          title={title}
          onDelete={() => setOpen('confirmation')}
          onClose={close}
        />
      )}
      {open === 'confirmation' && (
        <ConfirmDialog
          title="Delete this comment?"
          message="It will be gone from GitHub for everyone."
          confirmLabel="Delete"
          destructive
          onConfirm={() => removeRemark(account, contentId, remark)}
          onClose={close}
        />
      )}
    </>
  );
}
