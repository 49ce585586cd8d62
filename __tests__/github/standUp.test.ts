import {updateFieldValue} from '../../src/api/github/projectItem/itemChanges';
import {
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

test('a pull request that asks for no review waits for nobody', async () => {
  const {id} = await scratch.addPullRequest();
  const waits = await fetchReviewWaits(scratch.github, [id]);
  expect(waits.get(id)).toMatchObject({
    reviewers: [],
    since: undefined,
    author: {login: scratch.viewer.login},
  });
});
