import {
  fetchContentSnapshot,
  fetchPlainSnapshots,
  updateContent,
} from '../../src/api/github/content/detail';
import {fetchWorkItems} from '../../src/api/github/myWork/workItems';
import {sleep} from '../../src/api/sleep';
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

test('descriptions are read together, and editing one moves its stamp', async () => {
  const {github} = scratch;
  const contents = [await scratch.addIssue(), await scratch.addPullRequest()];
  // Stamps count whole seconds.
  await sleep(1_000);
  for (const content of contents) {
    await updateContent(github, content, {body: `About ${content.kind}`});
  }

  const snapshots = await fetchPlainSnapshots(
    github,
    contents.map(({id}) => id),
  );

  for (const [index, {id, kind, updatedAt}] of contents.entries()) {
    const {detail} = snapshots[index];
    const {rights, author} = (await fetchContentSnapshot(github, id)).detail;
    expect(detail).toMatchObject({body: `About ${kind}`, rights, author});
    expect(detail.updatedAt > updatedAt).toBe(true);
  }
});
