import {useState} from 'react';
import {
  findPosted,
  type UpdateAttempt,
  type UpdateText,
} from '../../domain/statusUpdate';
import {useIsPending} from '../../stores/edit';
import type {Planning} from '../../stores/planning/usePlanning';
import type {ResourceState} from '../../stores/resource';
import {useAccount} from '../../stores/scope';
import {postUpdate} from '../../stores/statusUpdate/postUpdate';
import type {StatusUpdates} from '../../stores/statusUpdate/statusUpdates';
import {unsentUpdates} from '../../stores/statusUpdate/unsentUpdates';
import {useUpdateDraft} from '../../stores/statusUpdate/useUpdateDraft';
import {useToasts} from '../../stores/toastStore';
import {useUnsent} from '../../stores/unsentKind';
import {Notice, Skeleton} from '../common';
import {UNCONFIRMED_TRY} from '../content/editor/EditorNotices';
import {useSaving} from '../content/editor/useSaving';
import {COLUMN, Screen, useRouter} from '../layout';
import {EditUpdateForm} from './EditUpdateForm';
import {UpdateForm} from './UpdateForm';

const draftNoteOf = ({gap}: Planning) =>
  `Drafted from ${gap ? 'the items loaded so far' : 'the project’s items'}. Those of private repositories are bare links, since not every reader may see them.`;

interface NewUpdateFormProps {
  planning: Planning;
  resource: ResourceState<StatusUpdates>;
  closedSprintId?: string;
}

export function NewUpdateForm({
  planning,
  resource,
  closedSprintId,
}: NewUpdateFormProps) {
  const {project, sprints, gap} = planning;
  const updates = resource.data?.updates ?? [];
  const {goBack} = useRouter();
  const account = useAccount();
  const showToast = useToasts(state => state.show);
  const slot = unsentUpdates.at(account, project.id);
  const kept = useUnsent(unsentUpdates, project.id);
  const {failure, follow, dismissFailure} = useSaving();
  /** Stays on screen from Save until the form has gone, or GitHub has refused. */
  const [sending, setSending] = useState<UpdateText>();
  const isSaving = useIsPending(project.id, 'statusUpdate') || Boolean(sending);
  // The store forgets an attempt that turns out to have arrived, and the form must not offer it again.
  const [attempt, setAttempt] = useState<UpdateAttempt>();
  if (kept?.attempt && kept.attempt !== attempt) {
    setAttempt(kept.attempt);
  }
  const hasFacts =
    gap !== 'opening' && Boolean(resource.data ?? resource.failure);
  const draft = useUpdateDraft(
    hasFacts && !kept && !sending
      ? {
          ...planning,
          previous: updates[0],
          closedSprint: sprints.find(it => it.iteration.id === closedSprintId),
        }
      : undefined,
  );
  const text = sending ?? kept?.text ?? draft;
  const arrived = !sending && attempt && findPosted(updates, attempt);

  async function post(wanted: UpdateText) {
    setSending(wanted);
    const outcome = await postUpdate(account, project.id, wanted, attempt);
    setSending(outcome.ok ? wanted : undefined);
    return outcome;
  }

  function leave() {
    goBack();
    // Unlike the other ways here, Close sprint doesn't show the new update.
    if (closedSprintId) {
      showToast({message: 'Update posted'});
    }
  }

  function discard() {
    dismissFailure();
    slot.discard();
    setAttempt(undefined);
  }

  if (arrived) {
    return (
      <EditUpdateForm
        project={project}
        updateId={arrived.id}
        present={arrived.text}
        notice={
          <Notice
            title="Your update did reach GitHub"
            detail="Saving now changes that update."
          />
        }
      />
    );
  }
  if (!text) {
    return (
      <Screen title="New update" subtitle={project.title}>
        <Skeleton className={`${COLUMN} pt-3`} />
      </Screen>
    );
  }
  return (
    <UpdateForm
      heading="New update"
      project={project}
      text={text}
      note={draft?.body && draftNoteOf(planning)}
      isSaving={isSaving}
      failure={failure}
      notice={kept?.attempt && !isSaving && <Notice {...UNCONFIRMED_TRY} />}
      onChange={changes =>
        slot.keep({...slot.get(), text: {...text, ...changes}})
      }
      onSave={() => follow(post(text), leave)}
      onDiscard={kept && discard}
    />
  );
}
