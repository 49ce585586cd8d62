import {
  lostNames,
  withCurrentNames,
} from '../../src/domain/projectView/renames';
import {EMPTY_FILTER} from '../../src/domain/projectView/viewConfig';
import {contentDetail} from '../../src/stores/content/contentDetail';
import {lookUpChoice} from '../../src/stores/repository/choices';
import {restoreRecords} from '../../src/stores/resource';
import {signedIn} from '../support/app';
import {test} from '../support/virtualTime';

/** Two issues in Shop and one in Yard, which share all that can be renamed. */
async function withSiblings() {
  const phone = await signedIn();
  const {github} = phone;
  const repository = github.addRepository('orbit/lamps');
  const parent = github.addIssue(repository, {title: 'Lantern'});
  const [shop, yard] = ['Shop', 'Yard'].map(title =>
    github.addProject({owner: 'orbit', title}),
  );
  const [hinge, wick, kiln] = [shop, shop, yard].map((project, index) => {
    const issue = github.addIssue(repository, {
      title: `Part ${index}`,
      labels: ['bug'],
      milestone: 'Fair',
      type: 'Bug',
      parent,
    });
    github.addItem(project, issue);
    return issue;
  });
  await phone.openProject(shop);
  await phone.openProject(yard);
  return {phone, github, shop, yard, hinge, wick, kiln};
}

const labelOn = (phone, {id}) =>
  phone.records().contents.get(id).labels[0].name;

test('what one read shows renamed is renamed on every row, and in the cache', async () => {
  const {phone, yard, hinge, kiln} = await withSiblings();
  Object.assign(hinge.labels[0], {name: 'defect', color: '123456'});
  Object.assign(hinge.milestone, {title: 'Fête', dueOn: Date.UTC(2031, 4, 1)});
  hinge.issueType.name = 'Fault';
  Object.assign(hinge.repository, {
    name: 'lights',
    nameWithOwner: 'orbit/lights',
  });
  hinge.parent.title = 'Beacon';

  await phone.open(contentDetail, hinge.id);

  const again = await phone.relaunch({online: false});
  await again.openProject(yard);
  expect(again.entries(yard)[0].content).toMatchObject({
    labels: [{name: 'defect', color: '123456'}],
    milestone: {title: 'Fête', dueOn: expect.stringContaining('2031-05-01')},
    issueType: 'Fault',
    repository: {nameWithOwner: 'orbit/lights'},
    url: expect.stringContaining(`/orbit/lights/issues/${kiln.number}`),
    parent: {title: 'Beacon', repository: 'orbit/lights'},
  });
});

test('a saved wildcard that has followed a rename isn’t reported lost', async () => {
  const {phone, shop, hinge} = await withSiblings();
  const source = () => ({
    projects: [phone.records().projects.get(shop.id)],
    entries: phone.entries(shop),
  });
  const typed = {...EMPTY_FILTER, query: 'label:bug*'};
  const saved = withCurrentNames({filter: typed}, source());
  hinge.labels[0].name = 'defect';
  await phone.open(contentDetail, hinge.id);

  const followed = withCurrentNames(saved, source()).filter;
  expect(followed.query).toBe('label:bug*,defect');
  expect(lostNames(followed, source())).toEqual([]);
  expect(lostNames(typed, source())).toEqual(['No item has the label “bug*”']);
});

test('a picker’s choices and a parent’s own page are reads too', async () => {
  const {phone, github, hinge, kiln} = await withSiblings();
  hinge.labels[0].name = 'defect';
  github.edit(hinge.parent, {title: 'Beacon'});

  const row = phone.records().contents.get(hinge.id);
  await lookUpChoice(phone.account, row, 'labels', 'defect');
  await phone.open(contentDetail, hinge.parent.id);

  expect(phone.records().contents.get(kiln.id)).toMatchObject({
    labels: [{name: 'defect'}],
    parent: {title: 'Beacon'},
  });
});

test('a slower, earlier read doesn’t bring the old name back, but a later one can', async () => {
  const {phone, github, hinge, wick, kiln} = await withSiblings();
  const labels = () => [hinge, wick, kiln].map(it => labelOn(phone, it));
  const held = github.hold(({variables}) =>
    JSON.stringify(variables).includes(wick.id),
  );
  const slow = phone.open(contentDetail, wick.id);
  await held.arrived;

  hinge.labels[0].name = 'defect';
  await phone.open(contentDetail, hinge.id);
  held.release();
  await slow;
  expect(labels()).toEqual(['defect', 'defect', 'defect']);

  hinge.labels[0].name = 'bug';
  await phone.open(contentDetail, kiln.id);
  expect(labels()).toEqual(['bug', 'bug', 'bug']);
});

test('nor does it when the later read was the first to show the label', async () => {
  const {phone, github, hinge, wick} = await withSiblings();
  const label = github.addLabel(hinge.repository, 'brass');
  [hinge, wick].forEach(issue => (issue.labels = [label]));
  const held = github.hold(({variables}) =>
    JSON.stringify(variables).includes(wick.id),
  );
  const slow = phone.open(contentDetail, wick.id);
  await held.arrived;

  label.name = 'bronze';
  await phone.open(contentDetail, hinge.id);
  held.release();
  await slow;
  expect([hinge, wick].map(it => labelOn(phone, it))).toEqual([
    'bronze',
    'bronze',
  ]);
});

test.each([
  ['after', true],
  ['before', false],
])(
  'rows that were only cached at a rename get it when they are restored %s a read',
  async (_, isReadFirst) => {
    const {phone, shop, yard, hinge, wick, kiln} = await withSiblings();
    hinge.labels[0].name = 'defect';
    const second = await phone.relaunch();
    await second.openProject(shop);
    await second.open(contentDetail, hinge.id);

    const third = await second.relaunch();
    const read = () => third.open(contentDetail, wick.id);
    async function restore() {
      await restoreRecords(third.account, {wholeProjectId: shop.id});
      await restoreRecords(third.account, {wholeProjectId: yard.id});
    }
    await (isReadFirst ? read().then(restore) : restore().then(read));

    expect(labelOn(third, kiln)).toBe('defect');
  },
);
