import {
  fetchBlockers,
  updateBlocker,
} from '../../src/api/github/content/blockers';
import {
  fetchContentSnapshot,
  updateContent,
} from '../../src/api/github/content/detail';
import {
  sendClosing,
  sendListChange,
  sendReopening,
  updateIssueType,
} from '../../src/api/github/content/properties';
import {fetchRelations} from '../../src/api/github/content/relations';
import {
  addSubIssue,
  createSubIssue,
  fetchSubIssueOrder,
  removeSubIssue,
  reprioritizeSubIssue,
} from '../../src/api/github/content/subIssues';
import {fetchChoices} from '../../src/api/github/repository/choices';
import {setUpScratch} from './support/scratch';

const scratch = setUpScratch();

describe.each(['addIssue', 'addPullRequest'])('after %s', maker => {
  let content;
  beforeAll(async () => {
    content = await scratch[maker]();
  });

  test('text is stored as it was sent', async () => {
    const title = `${content.title} “é” 🙂`;
    const body = '    code\n\n- [ ] $x "y" \\n';
    await updateContent(scratch.github, content, {title, body});
    expect(
      await fetchContentSnapshot(scratch.github, content.id),
    ).toMatchObject({
      content: {title},
      detail: {
        body,
        author: {login: scratch.viewer.login},
        rights: {text: true},
      },
    });
  });

  test.each(['assignees', 'labels'])('%s come and go', async list => {
    const {id} = list === 'labels' ? await scratch.addLabel() : scratch.viewer;
    const change = async isAdding =>
      (
        await sendListChange(scratch.github, content, {
          list,
          ids: [id],
          isAdding,
        })
      ).content[list];
    expect(await change(true)).toMatchObject([{id}]);
    expect(await change(false)).toEqual([]);
  });

  test('it closes and reopens', async () => {
    expect((await sendClosing(scratch.github, content)).content.state).toBe(
      'closed',
    );
    expect((await sendReopening(scratch.github, content)).content.state).toBe(
      'open',
    );
  });

  test('it has no relations yet', async () => {
    const relations = await fetchRelations(scratch.github, content.id);
    expect(relations.flatMap(({contents}) => contents)).toEqual([]);
  });
});

test('an issue takes the first type on offer, if its owner has any', async () => {
  const {github, repository} = scratch;
  const {choices} = await fetchChoices(github, {
    property: 'issueType',
    repositoryId: repository.id,
  });
  for (const {id, name} of choices.slice(0, 1)) {
    const {content} = await updateIssueType(
      github,
      await scratch.addIssue(),
      id,
    );
    expect(content.issueType).toBe(name);
  }
});

test('an issue gets a parent, changes it and loses it, but never forms a circle', async () => {
  const {github} = scratch;
  const child = await scratch.addIssue();
  const parents = [await scratch.addIssue(), await scratch.addIssue()];
  for (const {id} of parents) {
    expect((await addSubIssue(github, id, child)).content.parent.id).toBe(id);
  }
  await expect(addSubIssue(github, child.id, parents[1])).rejects.toMatchObject(
    {kind: 'rejected'},
  );
  const {content} = await removeSubIssue(github, parents[1].id, child);
  expect(content.parent).toBeUndefined();
});

test('a new sub-issue goes to the end, and moves before or after a sibling', async () => {
  const {github} = scratch;
  const parent = await scratch.addIssue();
  const first = await scratch.addIssue();
  await addSubIssue(github, parent.id, first);
  const {content} = await createSubIssue(github, {
    parentIssueId: parent.id,
    repositoryId: parent.repository.id,
    title: `${parent.title}, part two`,
  });
  scratch.removeIssueAfterwards(content);
  const move = neighbour =>
    reprioritizeSubIssue(github, {
      issueId: parent.id,
      subIssueId: content.id,
      ...neighbour,
    });

  expect(content.parent.id).toBe(parent.id);
  expect(await fetchSubIssueOrder(github, parent.id)).toEqual([
    first.id,
    content.id,
  ]);
  expect(await move({beforeId: first.id})).toEqual([content.id, first.id]);
  expect(await move({afterId: first.id})).toEqual([first.id, content.id]);
});

test('a blocker comes and goes, and is refused a second time', async () => {
  const {github} = scratch;
  const issueId = (await scratch.addIssue()).id;
  const blockingIssueId = (await scratch.addIssue()).id;
  const send = blocks =>
    updateBlocker(github, {issueId, blockingIssueId}, blocks);

  expect((await send(true)).blockerIds).toEqual([blockingIssueId]);
  await expect(send(true)).rejects.toMatchObject({kind: 'rejected'});
  await send(false);
  expect((await fetchBlockers(github, issueId)).blockerIds).toEqual([]);
});
