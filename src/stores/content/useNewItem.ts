import {useState} from 'react';
import {
  combined,
  hasProperties,
  limitedTo,
  overridden,
  settableOnDraft,
  settableOnIssue,
  templateProperties,
} from '../../domain/content/newProperties';
import type {
  NewItem,
  NewProperties,
  UnsavedItem,
} from '../../domain/content/unsaved';
import type {NewItemParams} from '../../domain/routes';
import {
  useDisabledReason,
  useProjectDisabledReason,
} from '../edit/disabledReasons';
import {useIsPending} from '../edit/editStore';
import {filingRules} from '../issueTemplate/filingRules';
import {projectFields} from '../project/projectFields';
import {useProject} from '../records/recordStore';
import {useIssueRepositories} from '../repository/viewerRepositories';
import {useResource} from '../resource';
import {useAccount} from '../scope';
import {useUnsent} from '../unsentKind';
import {createItem, unsavedItems, type CreationAnswers} from './createItem';

/** The issue or draft that is being written. Every change is kept on the device. */
export function useNewItem({mode, projectId, preset}: NewItemParams) {
  const account = useAccount();
  const id = `${mode}/${projectId ?? ''}`;
  const isIssue = mode === 'issue';
  const slot = unsavedItems.at(account, id);
  // Creating outlasts its edit, and erases the kept text before the form closes.
  const [creating, setCreating] = useState<UnsavedItem>();
  const kept = useUnsent(unsavedItems, id) ?? creating;
  const {attempt, ...typed} = kept ?? {
    projectId,
    title: '',
    body: '',
  };
  const {template, picked} = typed.editor ?? {};

  useResource(
    projectFields,
    typed.projectId === projectId ? undefined : typed.projectId,
  );
  const project = useProject(typed.projectId);
  const projectReason = useProjectDisabledReason(project);
  const {usual} = useIssueRepositories(typed.projectId, isIssue);
  const repository = isIssue
    ? (typed.repository ?? preset?.repository ?? usual)
    : undefined;
  const rules = useResource(filingRules, repository?.nameWithOwner);

  const settable = isIssue
    ? settableOnIssue(project, repository, rules.data)
    : settableOnDraft(project);
  const fromFilter = limitedTo(
    settable,
    (attempt ? typed.editor?.fromFilter : preset?.properties) ?? {},
  );
  const properties = limitedTo(
    settable,
    overridden(combined(fromFilter, templateProperties(template)), picked),
  );
  // GitHub's API knows only Markdown templates.
  const isAppliedByGitHub =
    rules.data?.canTriage === false && typeof template?.body === 'string';

  const change = (changes: Partial<NewItem>) =>
    slot.keep({...typed, attempt, ...changes});

  return {
    key: slot.key,
    isIssue,
    typed,
    attempt,
    template,
    project,
    repository,
    /** The repository whose people and labels are offered. A draft borrows its project's usual one. */
    choicesRepository: repository ?? usual,
    rules,
    settable,
    properties,
    /** The viewer may not set what the form asks for. */
    dropsFormProperties:
      rules.data?.canTriage === false &&
      !isAppliedByGitHub &&
      hasProperties(templateProperties(template)),
    hasPreset: hasProperties(fromFilter),
    isBegun: Boolean(attempt || typed.title || typed.body || typed.editor),
    isSaving: useIsPending(slot.key) || creating !== undefined,
    disabledReason: useDisabledReason(
      typed.projectId ? projectReason : undefined,
    ),
    change,
    pick: (changes: NewProperties) =>
      change({editor: {...typed.editor, picked: overridden(picked, changes)}}),
    discard: slot.discard,
    create(answers?: CreationAnswers) {
      setCreating(typed);
      return createItem(
        account,
        slot,
        {
          ...typed,
          repository,
          editor: {...typed.editor, fromFilter},
          properties: hasProperties(properties) ? properties : undefined,
          issueTemplate: isAppliedByGitHub ? template.name : undefined,
          formProjects: template?.projects,
        },
        answers,
      ).finally(() => setCreating(undefined));
    },
  };
}

export type NewItemState = ReturnType<typeof useNewItem>;
