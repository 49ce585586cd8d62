import {useCallback, useMemo, useState} from 'react';
import type {ChangedFile, DiffLine} from '../../../domain/review/diff';
import {placeOf, rangeBetween} from '../../../domain/review/place';
import {newDraftId, type KeptDraft} from '../../../stores/review/draftComments';
import {useAccount} from '../../../stores/scope';
import {toastsOf} from '../../../stores/toastStore';

interface LineChoiceOptions {
  pullRequestId: string;
  commit: string;
  ownFiles: ChangedFile[];
  /** The lines shown compare two of the pull request's commits, so their left side isn't its own. */
  isComparison: boolean;
  whyNoComments?: string;
}

const OUTSIDE =
  'GitHub takes comments only on the pull request’s changes and the lines next to them';
const SPLIT_RANGE = 'A range must lie within one block of changes';

/** Turns taps on lines into the draft that is being written. Holding a line begins a range. */
export function useLineChoice({
  pullRequestId,
  commit,
  ownFiles,
  isComparison,
  whyNoComments,
}: LineChoiceOptions) {
  const account = useAccount();
  const [anchor, setAnchor] = useState<{path: string; line: DiffLine}>();
  const [draft, setDraft] = useState<KeptDraft>();

  const actions = useMemo(() => {
    function rangeTo(path: string, line: DiffLine, from = {path, line}) {
      const file = ownFiles.find(one => one.path === path);
      const isOwn =
        file &&
        from.path === path &&
        !(isComparison && line.kind === 'removed');
      const range =
        isOwn && !whyNoComments
          ? rangeBetween(file, from.line, line)
          : undefined;
      if (!range) {
        const message =
          whyNoComments ?? (from.line === line ? OUTSIDE : SPLIT_RANGE);
        toastsOf(account).show({message});
      }
      return range;
    }
    return {
      onPress(path: string, line: DiffLine) {
        const range = rangeTo(path, line, anchor);
        if (range) {
          setAnchor(undefined);
          setDraft({
            id: newDraftId(account, pullRequestId),
            value: {place: placeOf(range, commit), text: '', isAdded: false},
          });
        }
      },
      onLongPress(path: string, line: DiffLine) {
        if (rangeTo(path, line)) {
          account.app.services.haptics.play('lift');
          setAnchor({path, line});
        }
      },
    };
  }, [
    account,
    anchor,
    commit,
    isComparison,
    ownFiles,
    pullRequestId,
    whyNoComments,
  ]);

  const cancelRange = useCallback(() => setAnchor(undefined), []);
  return {actions, anchor: anchor?.line, cancelRange, draft, setDraft};
}
