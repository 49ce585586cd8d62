import {useState} from 'react';
import {referenceOf, type Content} from '../../domain/content';
import {asRevision, revisionKey} from '../../domain/content/composition';
import type {Detail} from '../../domain/content/detail';
import {isSameText, type ItemText} from '../../domain/content/itemText';
import {goBack} from '../../navigation/routes';
import {saveRevision, useContentBarrier} from '../../stores/detail';
import {useIsPending} from '../../stores/edits/editStore';
import {useAccount} from '../../stores/scope';
import {useUnsentText} from '../../stores/unsentTextStore';
import {ConflictDialog} from './ConflictDialog';
import {EditorFrame} from './EditorFrame';
import {EditorNotices} from './EditorNotices';
import {useSaving} from './useSaving';

export function RevisionForm({
  content,
  detail,
}: {
  content: Content;
  detail: Detail;
}) {
  const key = revisionKey(content.id);
  const account = useAccount();
  const kept = asRevision(useUnsentText(state => state.values[key]));
  const keep = useUnsentText(state => state.keep);
  const discard = useUnsentText(state => state.discard);
  const barrier = useContentBarrier(content, 'text');
  const isSaving = useIsPending(content.id, 'text');
  const {failure, follow} = useSaving();
  const [theirs, setTheirs] = useState<ItemText>();
  const present = {title: content.title, body: detail.body};
  const revision = kept ?? {...present, base: present};

  function change(changes: Partial<ItemText>) {
    const {title, body, base} = {...revision, ...changes};
    // Text that was typed back to how it began must not outlive later changes on GitHub.
    const isUntouched = title === base.title && body === base.body;
    return isUntouched ? discard(key) : keep(key, {title, body, base});
  }

  function save(overwrite = false) {
    follow(
      saveRevision(account, content.id, revision, {overwrite}),
      ({conflict}) => (conflict ? setTheirs(conflict) : goBack()),
      ({conflict}) =>
        conflict &&
        'Not saved: someone else changed this text. Yours is kept under Edit.',
    );
  }

  return (
    <EditorFrame
      heading="Edit"
      subtitle={referenceOf(content)}
      text={revision}
      onChange={change}
      repository={content.repository?.nameWithOwner}
      bodyHTML={detail.bodyHTML}
      barrier={barrier}
      isReady={!isSameText(revision, revision.base)}
      isSaving={isSaving}
      onSave={save}
      onDiscard={kept && (() => discard(key))}
      notices={<EditorNotices barrier={barrier} failure={failure} />}>
      {theirs && (
        <ConflictDialog
          theirs={theirs}
          onOverwrite={() => save(true)}
          onClose={() => setTheirs(undefined)}
        />
      )}
    </EditorFrame>
  );
}
