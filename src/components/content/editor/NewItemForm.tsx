import {useState} from 'react';
import {isSameText} from '../../../domain/content/itemText';
import type {NewItem} from '../../../domain/content/unsaved';
import {
  createItem,
  unsavedItems,
  type Created,
  type CreationAnswers,
} from '../../../stores/content/createItem';
import {questionIn} from '../../../stores/content/creationStep';
import {
  useDisabledReason,
  useProjectDisabledReason,
} from '../../../stores/edit/disabledReasons';
import {useIsPending} from '../../../stores/edit/editStore';
import {projectFields} from '../../../stores/project/projectFields';
import {useProject} from '../../../stores/records/recordStore';
import {useIssueRepositories} from '../../../stores/repository/viewerRepositories';
import {useResource} from '../../../stores/resource';
import {useAccount} from '../../../stores/scope';
import {useToasts} from '../../../stores/toastStore';
import {useUnsent} from '../../../stores/unsentKind';
import {Card, Row} from '../../common';
import {DirectoryPicker} from '../../project';
import {useRouter} from '../../layout';
import {CreationQuestion} from './CreationQuestion';
import {EditorFrame} from './EditorFrame';
import {EditorNotices} from './EditorNotices';
import {RepositoryPicker} from './RepositoryPicker';
import {useSaving} from './useSaving';

interface NewItemFormProps {
  mode: 'issue' | 'draft';
  /** The project that the editor was opened from. */
  projectId?: string;
}

export function NewItemForm({mode, projectId}: NewItemFormProps) {
  const {goBack, openScreen, replaceScreen} = useRouter();
  const id = `${mode}/${projectId ?? ''}`;
  const isIssue = mode === 'issue';
  const heading = isIssue ? 'New issue' : 'New draft';
  const account = useAccount();
  const slot = unsavedItems.at(account, id);
  const kept = useUnsent(unsavedItems, id);
  const showToast = useToasts(state => state.show);
  const {attempt, ...typed} = kept ?? {projectId, title: '', body: ''};

  useResource(
    projectFields,
    typed.projectId === projectId ? undefined : typed.projectId,
  );
  const project = useProject(typed.projectId);
  const {usual} = useIssueRepositories(typed.projectId, isIssue);
  const repository = typed.repository ?? usual;
  const projectReason = useProjectDisabledReason(project);
  const disabledReason = useDisabledReason(
    typed.projectId ? projectReason : undefined,
  );
  const isSaving = useIsPending(slot.key);
  const {failure, follow, dismissFailure} = useSaving();
  const [picking, setPicking] = useState<'repository' | 'project'>();
  // The attempt's own notice says more, and follows a late confirmation.
  const showsFailure =
    !questionIn(failure) &&
    !(failure?.facts.isUnconfirmed && (attempt?.issueId ?? attempt?.itemId));

  const change = (changes: Partial<NewItem>) =>
    slot.keep({...typed, attempt, ...changes});

  function showCreated({contentId, laterText}: Created) {
    if (laterText === 'inForm') {
      showToast({
        message: 'The first one is finished. Save to create this one.',
      });
      return;
    }
    replaceScreen('Item', {contentId});
    if (laterText === 'inEdit') {
      openScreen('Editor', {mode: 'edit', contentId});
      showToast({
        message:
          'The first try did go through. Save to apply your later changes.',
      });
    }
  }

  const save = (answers?: CreationAnswers) =>
    follow(
      createItem(account, slot, {...typed, repository}, answers),
      showCreated,
      ({laterText}) =>
        laterText &&
        `The first try did go through. Your later text is kept under ${laterText === 'inEdit' ? 'Edit' : heading}.`,
    );

  return (
    <EditorFrame
      heading={heading}
      subtitle={project?.title}
      text={typed}
      onChange={change}
      repository={repository?.nameWithOwner}
      disabledReason={disabledReason}
      isReady={!isIssue || repository !== undefined}
      isSaving={isSaving}
      onSave={() => save()}
      onDiscard={
        attempt || typed.title || typed.body
          ? () => {
              slot.discard();
              goBack();
            }
          : undefined
      }
      notices={
        <EditorNotices
          disabledReason={disabledReason}
          failure={showsFailure ? failure : undefined}
          attempt={isSaving ? undefined : attempt}
        />
      }>
      <Card>
        {isIssue && (
          <Row
            label="Repository"
            value={repository?.nameWithOwner ?? 'Choose…'}
            disabled={isSaving}
            onPress={() => setPicking('repository')}
          />
        )}
        {(typed.projectId !== undefined || account.access.writeProjects) && (
          <Row
            label="Project"
            value={typed.projectId ? (project?.title ?? '…') : 'None'}
            disabled={isSaving}
            onPress={() => setPicking('project')}
          />
        )}
      </Card>
      {picking === 'repository' && (
        <RepositoryPicker
          projectId={typed.projectId}
          selected={repository}
          onPick={picked => change({repository: picked})}
          onClose={() => setPicking(undefined)}
        />
      )}
      {picking === 'project' && (
        <DirectoryPicker
          title="Project"
          selectedId={typed.projectId}
          onPick={picked => change({projectId: picked.id, repository})}
          onClear={
            isIssue
              ? () => change({projectId: undefined, repository})
              : undefined
          }
          onClose={() => setPicking(undefined)}
        />
      )}
      <CreationQuestion
        failure={failure}
        hasNewText={attempt && !isSameText(attempt, typed)}
        onAnswer={save}
        onClose={dismissFailure}
      />
    </EditorFrame>
  );
}
