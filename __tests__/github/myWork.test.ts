import {fetchWorkItems} from '../../src/api/github/myWork/workItems';
import {setUpScratch} from './support/scratch';
import {onceCaughtUp} from './support/waiting';

const scratch = setUpScratch();

test('the project items of several issues are read together', async () => {
  const project = await scratch.addProject();
  const inside = await scratch.addIssue();
  const outside = await scratch.addIssue();
  await scratch.addItem(project, inside);

  await onceCaughtUp(async () =>
    expect(
      await fetchWorkItems(scratch.github, [outside.id, inside.id]),
    ).toMatchObject([{projectId: project.id, contentId: inside.id}]),
  );
});
