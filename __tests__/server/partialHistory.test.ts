import {MINUTE} from '../../dev/github/world/time';
import {setUpService} from '../support/service';

async function withoutTimelines(statuses) {
  const {github, mira, turnAfter} = await setUpService();
  await mira.automate(statuses);
  const task = mira.addIssue();
  const pull = task.openPull({isDraft: true});
  await turnAfter();
  github.settings.failingFields = [
    'Issue.timelineItems',
    'PullRequest.timelineItems',
  ];
  return {github, task, pull, turnAfter};
}

test('a merge moves its item while GitHub gives no timelines', async () => {
  const {github, task, pull, turnAfter} = await withoutTimelines({
    merged: 'Started',
  });

  github.merge(pull);
  await turnAfter();

  expect(task.status()).toBe('Started');
});

test('an event that only a timeline shows is applied once that is back', async () => {
  const {github, task, pull, turnAfter} = await withoutTimelines({
    ready_for_review: 'Started',
  });
  github.markReady(pull);
  await turnAfter();
  expect(task.status()).toBe('Todo');

  github.settings.failingFields = [];
  await turnAfter(10 * MINUTE);

  expect(task.status()).toBe('Started');
});
