import {
  fetchContentSnapshot,
  updateContent,
} from '../../src/api/github/content/detail';
import {fetchArchivedStamps} from '../../src/api/github/projectItem/archivedItems';
import {
  addDraftIssue,
  fetchNewestDrafts,
  fetchNewestIssues,
} from '../../src/api/github/projectItem/creation';
import {
  updateArchived,
  updateFieldValue,
  updateItemPosition,
} from '../../src/api/github/projectItem/itemChanges';
import {
  fetchItemsById,
  fetchItemsPage,
} from '../../src/api/github/projectItem/items';
import {fetchMatchingItemIds} from '../../src/api/github/projectItem/matchingItems';
import {
  convertDraftToIssue,
  deleteProjectItem,
  fetchMemberships,
} from '../../src/api/github/projectItem/memberships';
import {batching} from '../../src/api/github/transport/batch';
import {setUpScratch} from './support/scratch';
import {onceCaughtUp} from './support/waiting';

const scratch = setUpScratch();

const SPRINT = {startDate: '2030-01-07', duration: 14};
const FIELDS = [
  {name: 'Note', dataType: 'TEXT'},
  {name: 'Points', dataType: 'NUMBER'},
  {name: 'Deadline', dataType: 'DATE'},
  {
    name: 'Shirt',
    dataType: 'SINGLE_SELECT',
    singleSelectOptions: [{name: 'Large', color: 'RED', description: ''}],
  },
  {
    name: 'Sprint',
    dataType: 'ITERATION',
    iterationConfiguration: {
      ...SPRINT,
      iterations: [{...SPRINT, title: 'One'}],
    },
  },
];

let project, issue, item;
beforeAll(async () => {
  project = await scratch.addProject({fields: FIELDS});
  issue = await scratch.addIssue();
  item = await scratch.addItem(project, issue);
});

const fieldNamed = name => project.fields.find(field => field.name === name);
const readById = ({id}) => fetchItemsById(scratch.github, project.id, [id]);

async function addDraft() {
  const title = scratch.uniqueName();
  const {items, contents} = await addDraftIssue(scratch.github, {
    projectId: project.id,
    title,
    body: '',
  });
  return {item: items[0], content: contents[0]};
}

test('a new issue is found again, and adding it twice gives one item', async () => {
  const {github, repository} = scratch;
  expect((await scratch.addItem(project, issue)).id).toBe(item.id);
  expect(await fetchNewestIssues(github, repository.id)).toContainEqual(
    expect.objectContaining({id: issue.id, firstTitle: issue.title}),
  );
  await onceCaughtUp(async () => {
    expect((await fetchMemberships(github, issue.id)).items).toMatchObject([
      {id: item.id},
    ]);
    expect(await fetchMatchingItemIds(github, project.id, issue.title)).toEqual(
      [item.id],
    );
    expect(
      await fetchItemsPage(github, project.id, {query: issue.title}, 5),
    ).toMatchObject({items: [{id: item.id}]});
  });
});

test('a batch sets and clears a value of each kind, and a read by id shows it at once', async () => {
  const values = {
    Note: {type: 'text', text: 'Say “hi” 🙂'},
    Points: {type: 'number', number: 0},
    Deadline: {type: 'date', date: '2030-02-28'},
    Shirt: {type: 'single_select', optionId: fieldNamed('Shirt').options[0].id},
    Sprint: {
      type: 'iteration',
      iterationId: fieldNamed('Sprint').iterations[0].id,
    },
  };
  const fields = Object.keys(values).map(fieldNamed);
  for (const wanted of [values, {}]) {
    const batch = batching(scratch.github);
    await Promise.all(
      fields.map(field =>
        updateFieldValue(batch, {item, field, value: wanted[field.name]}),
      ),
    );
    const [{fieldValues}] = (await readById(item)).items;
    expect(
      Object.fromEntries(fields.map(({id, name}) => [name, fieldValues[id]])),
    ).toEqual(wanted);
  }
});

test('an item is put first, archived, restored and removed', async () => {
  const {github} = scratch;
  const {item: draft} = await addDraft();
  await updateItemPosition(github, draft, null);
  await onceCaughtUp(async () =>
    expect(
      (await fetchItemsPage(github, project.id, {}, 1)).items,
    ).toMatchObject([{id: draft.id}]),
  );
  for (const archived of [true, false]) {
    await updateArchived(github, draft, archived);
    expect((await readById(draft)).items).toMatchObject([{archived}]);
    await onceCaughtUp(async () =>
      expect(
        (await fetchArchivedStamps(github, project.id, {first: 100})).stamps,
      ).toMatchObject(archived ? [{id: draft.id}] : []),
    );
  }
  await deleteProjectItem(github, draft);
  expect((await readById(draft)).goneIds).toEqual([draft.id]);
});

test('a draft is found again, edited, and becomes an issue in the same item', async () => {
  const {github, repository, viewer} = scratch;
  const draft = await addDraft();
  await onceCaughtUp(async () =>
    expect(await fetchNewestDrafts(github, project.id)).toContainEqual(
      expect.objectContaining({itemId: draft.item.id}),
    ),
  );
  const {content} = await updateContent(github, draft.content, {
    assigneeIds: [viewer.id],
  });
  expect(content.assignees).toMatchObject([viewer]);
  expect(await fetchContentSnapshot(github, content.id)).toMatchObject({
    content: {kind: 'draft', assignees: [viewer]},
  });

  const converted = await convertDraftToIssue(
    github,
    draft.item,
    repository.id,
  );
  scratch.removeIssueAfterwards(converted.contents[0]);
  expect(converted).toMatchObject({
    items: [{id: draft.item.id, type: 'issue'}],
    contents: [{kind: 'issue', title: content.title}],
  });
});
