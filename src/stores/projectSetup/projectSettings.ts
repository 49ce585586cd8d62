import * as v from 'valibot';
import {
  fetchProjectSettings,
  updateProject,
} from '../../api/github/projectSetup/projects';
import type {ProjectSummary} from '../../domain/project';
import type {ProjectPart, ProjectSettings} from '../../domain/projectSetup';
import type {TextEdit} from '../../domain/textEdit/merge';
import {defineStep, runIntent, toastWithUndo, type StepMaker} from '../edit';
import {listInDirectory} from '../project/projectDirectory';
import {projectReadme} from '../project/projectReadme';
import {recordsOf} from '../records/recordStore';
import {defineResource, loaderOf} from '../resource';
import type {Account} from '../scope';
import {
  discardIfSaved,
  saveKeptEdit,
  type TextHolder,
} from '../textEdit/rewrite';
import {defineUnsent} from '../unsentKind';

/** By project id. */
export const projectSettings = defineResource<string, ProjectSettings>({
  name: 'projectSettings',
  fetch: (projectId, {github}) => fetchProjectSettings(github, projectId),
});

const TextsSchema = v.object({
  title: v.string(),
  description: v.string(),
  readme: v.string(),
});

/** By project id. */
export const unsavedProjectEdits = defineUnsent({
  name: 'projectEdit',
  schema: v.object({base: TextsSchema, edited: TextsSchema}),
});

export const projectTextsOf = ({
  title,
  description,
  readme,
}: ProjectSettings) => ({
  title,
  description,
  readme,
});

async function storeSettings(
  account: Account,
  projectId: string,
  settings: ProjectSettings,
) {
  const {title, closed, description, readme} = settings;
  const {projects, put} = recordsOf(account);
  const held = projects.get(projectId);
  const project = held && {...held, title, closed};
  put({projects: project && [project]});
  await Promise.all([
    project && listInDirectory(account, project),
    loaderOf(account, projectSettings, projectId).update(() => settings),
    loaderOf(account, projectReadme, projectId).update(() => ({
      description,
      readme,
    })),
  ]);
}

const holderOf = (
  account: Account,
  projectId: string,
): TextHolder<ProjectSettings, ProjectPart> => ({
  target: {id: projectId, aspect: 'text'},
  fetch: () => fetchProjectSettings(account.github, projectId),
  textOf: projectTextsOf,
  send: (github, _, change) => updateProject(github, projectId, change),
  store: settings => storeSettings(account, projectId, settings),
});

const asSent = ({base, edited}: TextEdit<ProjectPart>) => ({
  base,
  edited: {...edited, title: edited.title.trim()},
});

/** Fails with a `TextConflict` if someone else changed the same part. */
export const saveProjectTexts = (
  account: Account,
  projectId: string,
  edit: TextEdit<ProjectPart>,
) =>
  saveKeptEdit(
    account,
    holderOf(account, projectId),
    unsavedProjectEdits.at(account, projectId),
    asSent(edit),
  );

export async function discardProjectEditIfSaved(account: Account, id: string) {
  const slot = unsavedProjectEdits.at(account, id);
  const kept = slot.get();
  return (
    kept && discardIfSaved(account, holderOf(account, id), slot, asSent(kept))
  );
}

const closedStep: StepMaker<{id: string; closed: boolean}, ProjectSettings> =
  defineStep({
    target: ({id}) => ({id, aspect: 'closed'}),
    plan: (account, {id, closed}) => ({
      send: github => updateProject(github, id, {closed}),
      async readBack() {
        const found = await fetchProjectSettings(account.github, id);
        return found.closed === closed ? found : undefined;
      },
      apply: settings => storeSettings(account, id, settings),
      inverse: closedStep({id, closed: !closed}),
    }),
  });

export async function setProjectClosed(
  account: Account,
  {id, title}: ProjectSummary,
  closed: boolean,
): Promise<void> {
  const result = await runIntent(account, {steps: [closedStep({id, closed})]});
  if (!result.failure) {
    const message = `${closed ? 'Closed' : 'Reopened'} ${title}`;
    toastWithUndo(account, result, {message});
  }
}
