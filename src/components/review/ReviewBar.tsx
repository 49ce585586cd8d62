import type {Content} from '../../domain/content';
import {useCommentEdit} from '../../stores/conversation/unsavedCommentEdit';
import {useDisabledReason} from '../../stores/edit/disabledReasons';
import {EditCommentBox} from '../conversation/EditCommentBox';
import {ReviewButton} from './ReviewButton';

/** Under the diff: the way to a verdict, or the editor of a line comment. */
export function ReviewBar({content}: {content: Content}) {
  const unsavedEdit = useCommentEdit(content.id);
  const disabledReason = useDisabledReason();
  return unsavedEdit?.kind === 'line_comment' ? (
    <EditCommentBox
      key={unsavedEdit.id}
      content={content}
      unsavedEdit={unsavedEdit}
      disabledReason={disabledReason}
    />
  ) : (
    <ReviewButton content={content} isUnderDiff />
  );
}
