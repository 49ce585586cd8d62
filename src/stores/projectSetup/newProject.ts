import * as v from 'valibot';
import {
  fetchOwnerProjects,
  fetchViewerOrganizations,
  sendNewProject,
} from '../../api/github/projectSetup/projects';
import type {Outcome} from '../../domain/outcome';
import type {ProjectSummary} from '../../domain/project';
import type {NewProject, ProjectOwner} from '../../domain/projectSetup';
import {defineStep, nothingToSend, runStep, type StepMaker} from '../edit';
import {lookForWrite, sendNoted, singleFlight} from '../edit/sendOnce';
import {listInDirectory} from '../project/projectDirectory';
import {defineResource} from '../resource';
import type {Account} from '../scope';
import {defineUnsent} from '../unsentKind';

/** The viewer, then their organizations. Its only key is null. */
export const projectOwners = defineResource<null, ProjectOwner[]>({
  name: 'projectOwners',
  fetch: async (_, {account: {viewer, access}, github}) => [
    viewer,
    ...(access.readOrganizations ? await fetchViewerOrganizations(github) : []),
  ],
});

/** By owner id: a request for a new project that may have succeeded. */
export const projectAttempts = defineUnsent({
  name: 'newProject',
  schema: v.object({title: v.string(), lastNumber: v.number()}),
});

const newProjectStep: StepMaker<NewProject, ProjectSummary> = defineStep({
  target: ({owner}) => ({id: owner.id, aspect: 'projects'}),

  async plan(account, wanted) {
    const {owner, title} = wanted;
    const slot = projectAttempts.at(account, owner.id);
    const list = () => fetchOwnerProjects(account.github, owner);
    const findAfter = async (number: number) =>
      (await list()).find(it => it.number > number && it.title === title);
    async function apply(project: ProjectSummary, isLate?: boolean) {
      await listInDirectory(account, project);
      // After a late verdict the form still offers to try again, which must find this one.
      if (!isLate) {
        await slot.discard();
      }
    }

    const earlier = slot.get();
    const made =
      earlier?.title === title &&
      (await lookForWrite(account, () => findAfter(earlier.lastNumber)));
    if (made) {
      return nothingToSend(made, apply);
    }
    const lastNumber = Math.max(0, ...(await list()).map(it => it.number));
    return {
      send: github =>
        sendNoted({
          note: () => slot.keep({title, lastNumber}),
          send: () => sendNewProject(github, wanted),
          withdraw: slot.discard,
        }),
      readBack: () => findAfter(lastNumber),
      apply,
    };
  },
});

const startOrJoin = singleFlight<Outcome<ProjectSummary>>();

export function createProject(account: Account, wanted: NewProject) {
  const title = wanted.title.trim();
  return startOrJoin(account, `${wanted.owner.id} ${title}`, () =>
    runStep(account, newProjectStep({...wanted, title}), {isQuiet: true}),
  );
}
