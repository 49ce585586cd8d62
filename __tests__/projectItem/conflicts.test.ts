import {
  addDraftIssue,
  addProjectItem,
} from '../../src/api/github/projectItem/creation';
import {updateItemPosition} from '../../src/api/github/projectItem/itemChanges';
import {signedIn} from '../support/app';
import {test} from '../support/virtualTime';

async function busyProject(conflicts) {
  const {github, account} = await signedIn();
  const project = Object.assign(github.project('Orbit 2.0'), {conflicts});
  const issue = github.addIssue('orbit/app', {title: 'Added'});
  const projectId = project.id;
  return {
    project,
    titles: () => project.items.map(({content}) => content.title),
    add: () => addProjectItem(account.github, {projectId, contentId: issue.id}),
    draft: () =>
      addDraftIssue(account.github, {projectId, title: 'Drafted', body: ''}),
    putFirst: ({id}) =>
      updateItemPosition(account.github, {id, projectId}, null),
  };
}

test('adding, drafting and reordering get past a temporary conflict, once each', async () => {
  const {project, titles, add, draft, putFirst} = await busyProject(1);
  const before = titles();
  await add();
  project.conflicts = 1;
  await draft();
  project.conflicts = 1;
  await putFirst(project.items.at(-1));
  expect(titles()).toEqual(['Drafted', ...before, 'Added']);
});

test('a conflict that lasts is reported', async () => {
  const {titles, add} = await busyProject(Infinity);
  await expect(add()).rejects.toThrow(/temporary conflict/);
  expect(titles()).not.toContain('Added');
});
