import {updateBlocker} from '../../src/api/github/content/blockers';
import {updateFieldValue} from '../../src/api/github/projectItem/itemChanges';
import {
  fetchBlockerReferences,
  fetchReviewWaits,
  fetchTimelines,
} from '../../src/api/github/standUp/history';
import {setUpScratch} from './support/scratch';
import {onceCaughtUp} from './support/waiting';

const scratch = setUpScratch();

test('a change of status names its project, the status and who made it', async () => {
  const {github, viewer} = scratch;
  const project = await scratch.addProject();
  const issue = await scratch.addIssue();
  const item = await scratch.addItem(project, issue);
  const field = project.fields.find(({name}) => name === 'Status');
  const {id: optionId, name: to} = field.options[1];
  await updateFieldValue(github, {
    item,
    field,
    value: {type: 'single_select', optionId},
  });
  await onceCaughtUp(async () => {
    const timelines = await fetchTimelines(github, [issue.id]);
    expect(timelines.get(issue.id).statusEvents).toContainEqual(
      expect.objectContaining({to, by: viewer.login, projectId: project.id}),
    );
  });
});

test('a blocked issue names its blocker', async () => {
  const {github} = scratch;
  const {id} = await scratch.addIssue();
  const blocker = await scratch.addIssue();
  await updateBlocker(github, {issueId: id, blockingIssueId: blocker.id}, true);
  const references = await fetchBlockerReferences(github, [id]);
  expect(references.get(id)).toEqual([`#${blocker.number}`]);
});

test('a pull request that asks for no review waits for nobody', async () => {
  const {id} = await scratch.addPullRequest();
  const waits = await fetchReviewWaits(scratch.github, [id]);
  expect(waits.get(id)).toMatchObject({
    reviewers: [],
    since: undefined,
    author: {login: scratch.viewer.login},
  });
});
