import {summaryOf} from '../../src/stores/edit/bulkRun';
import {addAllToProject} from '../../src/stores/projectItem/addToProject';
import {contentSearch} from '../../src/stores/search/contentSearch';
import {signedIn} from '../support/app';

async function inWorkshop(options) {
  const phone = await signedIn({sample: false, ...options});
  const {github} = phone;
  github.addUser('ravi');
  github.addOrganization('guild');
  github.addRepository('mira/shed');
  github.addRepository('guild/kiln');
  github.addRepository('ravi/shared', {roles: {mira: 'WRITE'}});
  github.addRepository('ravi/public', {isPrivate: false});
  const [own] = ['mira/shed', 'guild/kiln', 'ravi/shared', 'ravi/public'].map(
    repository => github.addIssue(repository, {title: `Lamp of ${repository}`}),
  );
  const project = github.addProject({title: 'Workshop'});
  await phone.openProject(project);
  async function search(text) {
    const {data, failure} = await phone.open(contentSearch, {text});
    return (
      failure ?? data.contentIds.map(id => phone.records().contents.get(id))
    );
  }
  return {phone, github, project, own, search};
}

const homesOf = contents =>
  contents.map(({repository}) => repository.nameWithOwner).sort();
const MINE = ['guild/kiln', 'mira/shed', 'ravi/shared'];

test.each([
  ['', MINE],
  ['LAMP', MINE],
  ['“lamp”', MINE],
  ['1', MINE],
  ['#1', MINE],
  ['Guild/Kiln #1', ['guild/kiln']],
  ['guild/kiln#99', []],
  ['lamp repo:ravi/public', []],
])('searching for “%s” finds %j', async (text, expected) => {
  const {search} = await inWorkshop();

  expect(homesOf(await search(text))).toEqual(expected);
});

test('a pasted link finds its issue', async () => {
  const {github, search} = await inWorkshop();

  expect(
    homesOf(await search(`${github.url}/mira/shed/issues/1#issuecomment-4`)),
  ).toEqual(['mira/shed']);
});

test('a search beyond GitHub’s limit is refused without a request', async () => {
  const {github, search} = await inWorkshop();

  expect((await search('lamp '.repeat(60))).message).toMatch('256 characters');
  expect(github.requestsFor('SearchContent')).toEqual([]);
});

test.each([false, true])(
  'an issue that someone else just added is reported, and shows once (refused: %s)',
  async isRefused => {
    const {phone, github, project, own, search} = await inWorkshop({
      listLag: Infinity,
    });
    const contents = [
      ...(await search('mira/shed#1')),
      ...(await search('guild/kiln#1')),
    ];
    github.earlier(120_000, () => github.addItem(project, own));
    if (isRefused) {
      github.fail('AddItem', {
        type: 'UNPROCESSABLE',
        message: 'Content already exists in this project',
      });
    }

    const report = await addAllToProject(phone.account, project, contents);

    expect(summaryOf(report)).toBe(
      '1 of 2 added. #1 was already in the project',
    );
    expect(phone.entries(project).map(({content}) => content)).toEqual(
      contents,
    );
  },
);

test('adding an archived item brings it back', async () => {
  const {phone, github, project, own, search} = await inWorkshop();
  const item = github.addItem(project, own);
  github.setArchived(item);

  await addAllToProject(phone.account, project, await search('mira/shed#1'));

  expect(item.isArchived).toBe(false);
  expect(phone.entries(project)).toHaveLength(1);
});

test('search finds the same where several owners in one query must all hold', async () => {
  const titlesWith = async options => {
    const {search} = await inWorkshop(options);
    return (await search('')).map(({title}) => title).sort();
  };
  const usual = await titlesWith();

  expect(usual.length).toBeGreaterThan(1);
  expect(await titlesWith({advancedSearchOnly: true})).toEqual(usual);
});
