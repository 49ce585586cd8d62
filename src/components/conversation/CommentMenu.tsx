import {useState} from 'react';
import {loginOf} from '../../domain/content';
import {withQuote, type Comment} from '../../domain/conversation';
import {disabledText} from '../../domain/disabledReason';
import {removeComment} from '../../stores/conversation/commentEdits';
import {conversation} from '../../stores/conversation/conversation';
import {
  beginCommentEdit,
  hasChanges,
  useCommentEdit,
} from '../../stores/conversation/unsavedCommentEdit';
import {setPostText, unsentPost} from '../../stores/conversation/unsentPosts';
import {useConversationDisabledReason} from '../../stores/edit/disabledReasons';
import {useIsPending} from '../../stores/edit/editStore';
import {loaderOf} from '../../stores/resource';
import {quoteInThread} from '../../stores/review/threads';
import {useAccount} from '../../stores/scope';
import {useSharing} from '../../stores/useSharing';
import {
  ActionSheet,
  ConfirmDialog,
  IconButton,
  type SheetAction,
} from '../common';
import {useOpenLink} from '../markdown';

interface CommentMenuProps {
  comment: Comment;
  contentId: string;
}

const unless = (obstacle: string | undefined) => ({
  disabled: Boolean(obstacle),
  detail: obstacle,
});

function CommentActions({
  comment,
  contentId,
  title,
  onDelete,
  onClose,
}: CommentMenuProps & {title: string; onDelete(): void; onClose(): void}) {
  const account = useAccount();
  const sharing = useSharing();
  const openLink = useOpenLink();
  const unsavedEdit = useCommentEdit(contentId);
  const disabledReason = useConversationDisabledReason(
    loaderOf(account, conversation, contentId).state().data?.disabledReason,
  );
  const unfinished = unsavedEdit && 'Save or cancel your edit first';
  const post = {kind: 'comment', contentId} as const;

  const actions: (SheetAction | false)[] = [
    comment.body !== '' && {
      label: 'Quote reply',
      icon: 'quote',
      ...unless(disabledText(disabledReason) ?? unfinished),
      onPress: () =>
        comment.kind === 'line_comment'
          ? quoteInThread(account, contentId, comment)
          : setPostText(
              account,
              post,
              withQuote(unsentPost(account, post).text, comment.body),
            ),
    },
    comment.body !== '' && {
      label: 'Copy text',
      icon: 'copy',
      onPress: () => sharing.copy(comment.body),
    },
    {
      label: 'Open on GitHub',
      icon: 'external-link',
      onPress: () => openLink({url: comment.url}),
    },
    comment.isOwn &&
      comment.canUpdate &&
      comment.body !== '' && {
        label: 'Edit',
        icon: 'pencil',
        ...unless(
          disabledText(disabledReason) ??
            (unsavedEdit && hasChanges(unsavedEdit) ? unfinished : undefined),
        ),
        onPress: () => beginCommentEdit(account, contentId, comment),
      },
    comment.isOwn &&
      comment.canDelete && {
        label: 'Delete',
        icon: 'trash-2',
        destructive: true,
        ...unless(disabledText(disabledReason)),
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

export function CommentMenu({comment, contentId}: CommentMenuProps) {
  const account = useAccount();
  const isPending = useIsPending(comment.id, 'removal');
  const [open, setOpen] = useState<'actions' | 'confirmation'>();
  const close = () => setOpen(undefined);
  const author = loginOf(comment.author);
  const title = `${author}’s ${comment.kind === 'review' ? 'review' : 'comment'}`;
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
        <CommentActions
          comment={comment}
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
          onConfirm={() => removeComment(account, contentId, comment)}
          onClose={close}
        />
      )}
    </>
  );
}
