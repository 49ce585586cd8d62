import {fetchContentSnapshot} from '../../../src/api/github/content/detail';
import {sendClosing} from '../../../src/api/github/content/properties';
import {sendBranchDeletion} from '../../../src/api/github/merge/branch';
import {fetchProject} from '../../../src/api/github/project/project';
import {
  addProjectItem,
  createIssue,
} from '../../../src/api/github/projectItem/creation';
import {isClosed} from '../../../src/domain/content';
import {trueIfGone} from '../../../src/stores/edit/step';

/** Each makes one thing, sees to its removal, and gives it as the app reads it. */
export function makersFor({
  github,
  repository,
  mutate,
  afterwards,
  uniqueName,
}) {
  const repositoryId = repository.id;
  const {oid} = repository.defaultBranchRef.target;
  const contentOf = async id =>
    (await fetchContentSnapshot(github, id)).content;

  async function close(id) {
    const content = await contentOf(id);
    if (!isClosed(content)) {
      await sendClosing(github, content);
    }
  }

  // An organization can forbid deleting issues.
  const removeIssueAfterwards = ({id, title}) =>
    afterwards(`Issue ${title}`, () =>
      mutate('deleteIssue', {issueId: id}).catch(() => close(id)),
    );

  async function addBranch() {
    const name = uniqueName();
    const {ref} = await mutate(
      'createRef',
      {repositoryId, oid, name: `refs/heads/${name}`},
      'ref { id }',
    );
    afterwards(`Branch ${name}`, () =>
      sendBranchDeletion(github, ref.id).catch(trueIfGone),
    );
    return {id: ref.id, name};
  }

  return {
    removeIssueAfterwards,

    /** `fields` are inputs of `createProjectV2Field`. */
    async addProject({ownerId = repository.owner.id, fields = []} = {}) {
      const title = uniqueName();
      const {projectV2} = await mutate(
        'createProjectV2',
        {ownerId, title},
        'projectV2 { id }',
      );
      const projectId = projectV2.id;
      afterwards(`Project ${title}`, () =>
        mutate('deleteProjectV2', {projectId}),
      );
      for (const field of fields) {
        await mutate('createProjectV2Field', {projectId, ...field});
      }
      return fetchProject(github, projectId);
    },

    async addIssue({body = ''} = {}) {
      const title = uniqueName();
      const issueId = await createIssue(github, {repositoryId, title, body});
      removeIssueAfterwards({id: issueId, title});
      return contentOf(issueId);
    },

    async addItem(project, content) {
      const {items} = await addProjectItem(github, {
        projectId: project.id,
        contentId: content.id,
      });
      return items[0];
    },

    async addLabel() {
      const {label} = await mutate(
        'createLabel',
        {repositoryId, name: uniqueName(), color: '2ea870'},
        'label { id name color }',
      );
      afterwards(`Label ${label.name}`, () =>
        mutate('deleteLabel', {id: label.id}),
      );
      return label;
    },

    /** Between two branches of its own, so that even a merge changes nothing else. */
    async addPullRequest({files = {'laneway-test.txt': 'one\ntwo\n'}} = {}) {
      const base = await addBranch();
      const head = await addBranch();
      const additions = Object.entries(files).map(([path, text]) => ({
        path,
        contents: Buffer.from(text).toString('base64'),
      }));
      await mutate('createCommitOnBranch', {
        branch: {id: head.id},
        expectedHeadOid: oid,
        message: {headline: head.name},
        fileChanges: {additions},
      });
      const {pullRequest} = await mutate(
        'createPullRequest',
        {
          repositoryId,
          title: head.name,
          baseRefName: base.name,
          headRefName: head.name,
        },
        'pullRequest { id }',
      );
      afterwards(`Pull request ${head.name}`, () => close(pullRequest.id));
      return contentOf(pullRequest.id);
    },
  };
}
