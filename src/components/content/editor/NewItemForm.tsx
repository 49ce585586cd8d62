import {useState} from 'react';
import {asUnsavedItem, type NewItem} from '../../../domain/content/unsaved';
import {
  createItem,
  isUnconfirmed,
  type Created,
} from '../../../stores/content/createItem';
import {useProjectDisabledReason} from '../../../stores/edit/disabledReasons';
import {useIsPending} from '../../../stores/edit/editStore';
import {projectFields} from '../../../stores/project/projectFields';
import {useProject} from '../../../stores/records/recordStore';
import {useIssueRepositories} from '../../../stores/repository/viewerRepositories';
import {useResource} from '../../../stores/resource';
import {useAccount} from '../../../stores/scope';
import {useToasts} from '../../../stores/toastStore';
import {useUnsentText} from '../../../stores/unsentTextStore';
import {Card, Row} from '../../common';
import {DirectoryPicker} from '../../project';
import {useRouter} from '../../layout';
import {EditorFrame} from './EditorFrame';
import {EditorNotices} from './EditorNotices';
import {RepositoryPicker} from './RepositoryPicker';
import {ResendDialog} from './ResendDialog';
import {useSaving} from './useSaving';

interface NewItemFormProps {
  mode: 'issue' | 'draft';
  /** The project that the editor was opened from. */
  projectId: string;
}

export function NewItemForm({mode, projectId}: NewItemFormProps) {
  const {goBack, openScreen, replaceScreen} = useRouter();
  const key = `new/${mode}/${projectId}`;
  const isIssue = mode === 'issue';
  const account = useAccount();
  const kept = asUnsavedItem(useUnsentText(state => state.values[key]));
  const keep = useUnsentText(state => state.keep);
  const discard = useUnsentText(state => state.discard);
  const showToast = useToasts(state => state.show);
  const {attempt, ...typed} = kept ?? {projectId, title: '', body: ''};

  useResource(
    projectFields,
    typed.projectId === projectId ? undefined : typed.projectId,
  );
  const project = useProject(typed.projectId);
  const {usual} = useIssueRepositories(isIssue ? typed.projectId : undefined);
  const repository = typed.repository ?? usual;
  const disabledReason = useProjectDisabledReason(project);
  const isSaving = useIsPending(key);
  const {failure, follow, dismissFailure} = useSaving();
  const [picking, setPicking] = useState<'repository' | 'project'>();
  const asksToResend = failure && isUnconfirmed(failure);

  const change = (changes: Partial<NewItem>) =>
    keep(key, {...typed, attempt, ...changes});

  function showCreated({contentId, hasUnsentChanges}: Created) {
    replaceScreen('Item', {contentId});
    if (hasUnsentChanges) {
      openScreen('Editor', {mode: 'edit', contentId});
      showToast({
        message:
          'The first try did go through. Save to apply your later changes.',
      });
    }
  }

  const save = (mayResend = false) =>
    follow(
      createItem(account, key, {...typed, repository}, {mayResend}),
      showCreated,
      ({hasUnsentChanges}) =>
        hasUnsentChanges
          ? 'The first try did go through. Your later changes are kept under Edit.'
          : undefined,
    );

  return (
    <EditorFrame
      heading={isIssue ? 'New issue' : 'New draft'}
      subtitle={project?.title}
      text={typed}
      onChange={change}
      repository={repository?.nameWithOwner}
      disabledReason={disabledReason}
      isReady={!isIssue || repository !== undefined}
      isSaving={isSaving}
      onSave={save}
      onDiscard={
        attempt || typed.title || typed.body
          ? () => {
              discard(key);
              goBack();
            }
          : undefined
      }
      notices={
        <EditorNotices
          disabledReason={disabledReason}
          failure={asksToResend ? undefined : failure}
          attempt={isSaving ? undefined : attempt}
        />
      }>
      <Card>
        {isIssue && (
          <Row
            label="Repository"
            value={repository?.nameWithOwner ?? 'Choose…'}
            disabled={isSaving || attempt?.issueId !== undefined}
            onPress={() => setPicking('repository')}
          />
        )}
        <Row
          label="Project"
          value={project?.title ?? '…'}
          disabled={isSaving}
          onPress={() => setPicking('project')}
        />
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
          onPick={({id}) => change({projectId: id, repository})}
          onClose={() => setPicking(undefined)}
        />
      )}
      {asksToResend && (
        <ResendDialog onConfirm={() => save(true)} onClose={dismissFailure} />
      )}
    </EditorFrame>
  );
}
