import {fetchProjectId} from '../../api/github/project/directory';
import {fetchProject} from '../../api/github/project/project';
import {isNoAccess, toFailure} from '../../domain/failure';
import {defineStep, nothingToSend} from '../edit';
import {addStep} from '../projectItem/addToProject';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';

const OWNER_AND_NUMBER = /^([\w-]+)\/(\d{1,9})$/;

async function findWritableId({github, access}: Account, name: string) {
  const [, owner, number] = OWNER_AND_NUMBER.exec(name) ?? [];
  if (!owner || !access.writeProjects) {
    return undefined;
  }
  try {
    const id = await fetchProjectId(github, owner, Number(number));
    return (await fetchProject(github, id)).viewerCanUpdate ? id : undefined;
  } catch (error) {
    if (isNoAccess(toFailure(error))) {
      return undefined;
    }
    throw error;
  }
}

interface FormProject {
  contentId: string;
  /** `owner/number`. */
  name: string;
  /** The project chosen in the editor, which the issue has joined already. */
  chosenId?: string;
}

/** Adds a new issue to a project that its form names. As on GitHub, that takes write access to it. */
export const formProjectStep = defineStep<FormProject, true>({
  target: ({contentId}) => ({
    id: contentId,
    aspect: 'projects',
    isAddition: true,
  }),

  async plan(account, {contentId, name, chosenId}) {
    const projectId = await findWritableId(account, name);
    if (!projectId) {
      return nothingToSend<true>(true, () =>
        toastsOf(account).show({
          message: `Not added to the project ${name}`,
          detail: 'No write access',
        }),
      );
    }
    return {
      ...nothingToSend<true>(true),
      followUps: () =>
        projectId === chosenId
          ? []
          : [addStep({projectId, contentId, isNew: true})],
    };
  },
});
