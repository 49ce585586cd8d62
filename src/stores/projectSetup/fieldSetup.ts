import {fetchProject} from '../../api/github/project/project';
import {
  createField,
  fetchFieldLists,
  fetchIdSupport,
  replaceFieldLists,
  type IdSupport,
} from '../../api/github/projectSetup/fields';
import {disabledText, type DisabledReason} from '../../domain/disabledReason';
import {Failure} from '../../domain/failure';
import {lastOfEach} from '../../domain/lists';
import type {Outcome} from '../../domain/outcome';
import type {Project, ProjectField} from '../../domain/project';
import {
  areSameLists,
  editedLists,
  type FieldLists,
  type ListsEdit,
} from '../../domain/projectSetup/fieldLists';
import {choiceKeysOf} from '../../domain/projectSetup/valueBackup';
import {nameKey} from '../../domain/text';
import {defineStep, nothingToSend, runStep, type StepMaker} from '../edit';
import {useProjectDisabledReason} from '../edit/disabledReasons';
import {sendNoted} from '../edit/sendOnce';
import {recordsOf} from '../records/recordStore';
import {defineResource, useResource} from '../resource';
import type {Account} from '../scope';
import {
  fetchValuesToKeep,
  inBackupTurn,
  restoreBackup,
  valueBackups,
} from './valueBackups';

const TAKES_NO_IDS: DisabledReason = {kind: 'takesNoIds'};

const idSupport = defineResource<null, IdSupport>({
  name: 'idSupport',
  staleAfterMs: 24 * 60 * 60_000,
  fetch: (_, {github}) => fetchIdSupport(github),
});

const takesIds = (support: IdSupport, {type}: ProjectField) =>
  type === 'iteration' ? support.iterations : support.options;

/** Why a field's options or iterations can't be edited. Without a field, why none can be added. */
export function useListsDisabledReason(project: Project, field?: ProjectField) {
  const support = useResource(idSupport, field && null).data;
  const isUnsafe = field && support && !takesIds(support, field);
  return (
    useProjectDisabledReason(project) ?? (isUnsafe ? TAKES_NO_IDS : undefined)
  );
}

function storeField(account: Account, given: Project, field: ProjectField) {
  const {projects, put} = recordsOf(account);
  const project = projects.get(given.id) ?? given;
  const fields = lastOfEach([...project.fields, field], ({id}) => id);
  put({projects: [{...project, fields}]});
}

interface ListsChange {
  project: Project;
  field: ProjectField;
  edit: ListsEdit;
}

const listsStep: StepMaker<ListsChange, ProjectField> = defineStep({
  target: ({field}) => ({id: field.id, aspect: 'lists'}),

  async plan(account, {project, field, edit}) {
    const {github} = account;
    const apply = (saved: ProjectField) => storeField(account, project, saved);
    if (!takesIds(await fetchIdSupport(github), field)) {
      throw new Failure('rejected', `${disabledText(TAKES_NO_IDS)}.`);
    }
    const items = await fetchValuesToKeep(account, project, field.id);
    // Read last, since whatever a colleague adds after this read is deleted by the write.
    const present = await fetchFieldLists(github, field.id);
    apply(present.field);
    const wanted = editedLists(edit, present.lists);
    if (areSameLists(wanted, present.lists)) {
      return nothingToSend(present.field);
    }
    const slot = valueBackups.at(account, field.id);
    const backup = {
      projectId: project.id,
      fieldName: present.field.name,
      sentAt: github.toGitHubTime(Date.now()),
      choiceKeys: choiceKeysOf(wanted),
      items,
      isDropped: false,
      unarchivedIds: [],
    };
    return {
      send: client =>
        sendNoted({
          note: () => slot.keep(backup),
          send: () => replaceFieldLists(client, field.id, wanted),
          withdraw: slot.discard,
        }),
      async readBack() {
        const found = await fetchFieldLists(github, field.id);
        return areSameLists(found.lists, wanted) ? found.field : undefined;
      },
      apply,
    };
  },
});

/** Replaces a field's options or iterations, and puts back any values that GitHub drops. */
export const editFieldLists = (
  account: Account,
  change: ListsChange,
): Promise<Outcome<ProjectField>> =>
  inBackupTurn(account, change.field.id, async () => {
    // A new backup would replace one that may hold the only copy of some values.
    const earlier = await restoreBackup(account, change.field.id);
    if (!earlier.ok) {
      return earlier;
    }
    const outcome = await runStep(account, listsStep(change), {isQuiet: true});
    await restoreBackup(account, change.field.id, {
      isWriteConfirmed: outcome.ok,
    });
    return outcome;
  });

interface NewField {
  project: Project;
  name: string;
  lists: FieldLists;
}

/** A field's name is unique in its project, so a repeat can't make a second one. */
const newFieldStep: StepMaker<NewField, ProjectField> = defineStep({
  target: ({project}) => ({id: project.id, aspect: 'fields'}),

  async plan(account, {project, name, lists}) {
    async function findNamesake() {
      const fresh = await fetchProject(account.github, project.id);
      recordsOf(account).put({projects: [fresh]});
      return fresh.fields.find(field => nameKey(field.name) === nameKey(name));
    }
    const namesake = await findNamesake();
    if (namesake) {
      throw new Failure(
        'rejected',
        `There is already a field “${namesake.name}”.`,
      );
    }
    return {
      send: github => createField(github, project.id, name.trim(), lists),
      readBack: findNamesake,
      apply: field => storeField(account, project, field),
    };
  },
});

export const addField = (account: Account, field: NewField) =>
  runStep(account, newFieldStep(field), {isQuiet: true});
