import {
  sendClosing,
  sendListChange,
} from '../../src/api/github/content/properties';
import {addReview} from '../../src/api/github/conversation/comments';
import {fetchProjectStamp} from '../../src/api/github/project/project';
import {addDraftIssue} from '../../src/api/github/projectItem/creation';
import {ItemsPageDocument} from '../../src/api/github/projectItem/generated/items';
import {
  updateArchived,
  updateFieldValue,
} from '../../src/api/github/projectItem/itemChanges';
import {
  fetchItemsById,
  fetchItemsPage,
  fetchStampsPage,
} from '../../src/api/github/projectItem/items';
import {searchMemberships} from '../../src/api/github/projectItem/memberships';
import {
  createField,
  replaceFieldLists,
} from '../../src/api/github/projectSetup/fields';
import {fetchItemValues} from '../../src/api/github/projectSetup/itemValues';
import {fetchViewerRepositories} from '../../src/api/github/repository/repositories';
import {reportOnAssumptions} from './support/assumptions';
import {setUpScratch} from './support/scratch';
import {onceCaughtUp} from './support/waiting';

const scratch = setUpScratch();
const assumption = reportOnAssumptions();

const STATUS_EVENTS = `query StatusEvents($id: ID!) {
  node(id: $id) { ... on Issue {
    timelineItems(last: 5, itemTypes: [PROJECT_V2_ITEM_STATUS_CHANGED_EVENT]) {
      nodes { ... on ProjectV2ItemStatusChangedEvent { status actor { login } } }
    }
  } }
}`;

let github, project, issue, item;
beforeAll(async () => {
  ({github} = scratch);
  project = await scratch.addProject({ownerId: scratch.viewer.id});
  issue = await scratch.addIssue();
  item = await scratch.addItem(project, issue);
});

assumption('Owners', async () => {
  if (
    (await scratch.readsOrganizations()) ||
    !scratch.repository.isInOrganization
  ) {
    return 'an organization’s repository, and a token without read:org';
  }
  expect((await scratch.addProject()).ownerLogin).toBe(
    scratch.repository.owner.login,
  );
});

assumption('Points', async () => {
  const priced = String(ItemsPageDocument).replace(
    'node(id: $id)',
    'rateLimit { cost } $&',
  );
  const {data} = await github.query(priced, {id: project.id, first: 100});
  expect(data.rateLimit.cost).toBeLessThanOrEqual(4);
});

assumption('Both ends', async () => {
  for (const title of ['Two', 'Three', 'Four']) {
    await addDraftIssue(github, {projectId: project.id, title, body: ''});
  }
  const list = (from, size) => fetchStampsPage(github, project.id, from, size);
  const read = from => fetchItemsPage(github, project.id, from, 1);
  const idsIn = (...pages) => pages.flatMap(({ids}) => ids);
  await onceCaughtUp(async () => {
    const [first, last] = [
      await list({}, 1),
      await list({isBackward: true}, 1),
    ];
    const second = await read({cursor: first.next});
    const third = await read({isBackward: true, cursor: last.next});
    const whole = idsIn(await list({}, 10));
    expect(whole).toHaveLength(4);
    expect(idsIn(first, second, third, last)).toEqual(whole);
  });
});

assumption('Project stamps', async () => {
  const stamp = async () =>
    (await fetchProjectStamp(github, project.id)).updatedAt;
  const additions = {
    labels: await scratch.addLabel(),
    assignees: scratch.viewer,
  };
  for (const [list, {id}] of Object.entries(additions)) {
    await scratch.letSettle();
    const before = await stamp();
    await sendListChange(github, issue, {list, ids: [id], isAdding: true});
    await onceCaughtUp(async () => expect(await stamp()).not.toBe(before));
  }
});

assumption('Value stamps', async () => {
  const seed = {projectId: project.id, title: 'Stamped', body: ''};
  const [draft] = (await addDraftIssue(github, seed)).items;
  const field = project.fields.find(({name}) => name === 'Status');
  const setStatus = ({id: optionId}) =>
    updateFieldValue(github, {
      item: draft,
      field,
      value: {type: 'single_select', optionId},
    });
  async function stampAfter(change) {
    await scratch.letSettle();
    await change();
    const {items} = await fetchItemsById(github, project.id, [draft.id]);
    return Date.parse(items[0].setAt[field.id]);
  }
  const first = await stampAfter(() => setStatus(field.options[1]));
  const second = await stampAfter(() => setStatus(field.options[0]));
  expect(second).toBeGreaterThan(first);
  expect(await stampAfter(() => updateArchived(github, draft, true))).toBe(
    second,
  );
});

assumption('Other owners’ projects', async () => {
  if (!scratch.repository.isInOrganization) {
    return 'an organization’s repository';
  }
  await onceCaughtUp(async () =>
    expect(await searchMemberships(github, issue, [project.id])).toContainEqual(
      {id: item.id, projectId: project.id},
    ),
  );
});

assumption('Workflows', async () => {
  await sendClosing(github, issue);
  const event = await onceCaughtUp(async () => {
    const {data} = await github.query(STATUS_EVENTS, {id: issue.id});
    const latest = data.node.timelineItems.nodes.at(-1);
    expect(latest).toMatchObject({status: 'Done'});
    return latest;
  });
  expect(event.actor.login).toBe('github-project-automation');
});

assumption('Pending reviews', async () => {
  const {id} = await scratch.addPullRequest();
  const {pullRequestReview} = await scratch.mutate(
    'addPullRequestReview',
    {pullRequestId: id, body: 'Begun'},
    'pullRequestReview { commit { oid } }',
  );
  await expect(
    addReview(github, id, {
      verdict: 'commented',
      commit: pullRequestReview.commit.oid,
      body: 'Another',
    }),
  ).rejects.toThrow(/unfinished review/);
});

assumption('Dropped values', async () => {
  const withoutIds = {
    type: 'single_select',
    options: [{name: 'One', color: 'RED', description: ''}],
    iterations: [],
  };
  const field = await createField(github, project.id, 'Kind', withoutIds);
  const value = {type: 'single_select', optionId: field.options[0].id};
  await updateFieldValue(github, {item, field, value});
  await replaceFieldLists(github, field.id, withoutIds);
  const read = async () => {
    const place = {projectId: project.id, fieldId: field.id};
    return (await fetchItemValues(github, place, [item.id]))[0].value;
  };
  const atOnce = await read();
  await scratch.letSettle();
  expect(await read()).toEqual(atOnce);
});

assumption('Repository ids', async () => {
  const listed = await fetchViewerRepositories(github);
  expect(listed.map(({id}) => id)).toContain(scratch.repository.id);
});
