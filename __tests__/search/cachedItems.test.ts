import {findCachedItems} from '../../src/stores/search/cachedItems';
import {noteRecent} from '../../src/stores/search/recentItems';
import {signedIn} from '../support/app';

const TITLES = [
  'Café’s door sticks',
  'Error 2 on the lathe',
  '100% of_the wicks',
  ...Array.from({length: 37}, (_, index) => `Chore ${'x'.repeat(index)}`),
];

async function withCachedProject() {
  const phone = await signedIn({sample: false});
  const {github} = phone;
  github.addRepository('mira/shed');
  const project = github.addProject({title: 'Shed'});
  const issues = TITLES.map(title => {
    github.advance(1_000);
    return github.addIssue('mira/shed', {title});
  });
  issues.forEach(issue => github.addItem(project, issue));
  await phone.openProject(project);
  return {phone, project, issues};
}

const titlesFor = async ({account}, text) =>
  (await findCachedItems(account, text)).map(({title}) => title);

test('cached items are found offline as people type, and stay out of memory', async () => {
  const phone = await (
    await withCachedProject()
  ).phone.relaunch({online: false});

  for (const text of [
    "DOOR  cafe's",
    '“café’s”',
    'stick mira/shed',
    '＃1',
    'Mira/Shed #1',
  ]) {
    expect(await titlesFor(phone, text)).toEqual([TITLES[0]]);
  }
  for (const text of ['%', '_']) {
    expect(await titlesFor(phone, text)).toEqual([TITLES[2]]);
  }
  for (const text of ["') OR 1=1 --", 'ira/shed#1', 'q '.repeat(5_000)]) {
    expect(await titlesFor(phone, text)).toEqual([]);
  }
  expect((await titlesFor(phone, '2'))[0]).toBe(TITLES[1]);
  expect(await titlesFor(phone, 'chore')).toEqual(TITLES.slice(-30).reverse());
  expect(phone.records().contents.size).toBe(0);
});

test('no text gives the items last opened, until sign-out', async () => {
  const {phone, issues} = await withCachedProject();
  await Promise.all(
    [0, 1, 2, 0].map(index => noteRecent(phone.account, issues[index].id)),
  );
  const again = await phone.relaunch();
  expect(await titlesFor(again, ' ')).toEqual([0, 2, 1].map(it => TITLES[it]));

  await again.session().signOut();
  await again.signIn();
  expect(await titlesFor(again, '')).toEqual([]);
  expect(await titlesFor(again, 'door')).toEqual([]);
});
