import {failureLine} from '../../src/domain/failureText';
import {createItem, unsavedItems} from '../../src/stores/content/createItem';
import {useUnsentText} from '../../src/stores/unsentTextStore';
import {launch, signedIn} from '../support/app';
import {test} from '../support/virtualTime';

const PROJECT = 'Orbit 2.0';
const TITLE = 'Oil the hinge';
const KINDS = [
  ['issue', 'createIssue'],
  ['draft', 'addProjectV2DraftIssue'],
];

async function composing(kind, options) {
  const phone = await signedIn({
    searchLag: Infinity,
    listLag: 1_000,
    ...options,
  });
  const {github} = phone;
  await phone.openProject(PROJECT);
  const {id, nameWithOwner} = github.repository('orbit/app');
  const wanted = {
    projectId: github.project(PROJECT).id,
    title: `  ${TITLE}\n`,
    body: 'It squeaks.',
    repository: kind === 'issue' ? {id, nameWithOwner} : undefined,
  };
  return {
    phone,
    github,
    save: ({on = phone, mayResend, firstTry, ...changes} = {}) =>
      createItem(
        on.account,
        unsavedItems.at(on.account, 'form'),
        {...wanted, ...changes},
        {mayResend, firstTry},
      ),
    made: () =>
      github
        .project(PROJECT)
        .items.filter(({content}) => content.title.startsWith(TITLE)),
  };
}

const unsentOn = ({account}) => useUnsentText.of(account).getState().values;

describe.each(KINDS)('a new %s', (kind, mutation) => {
  test('shows at once without a status, and stays while the list lags', async () => {
    const {phone, save, made} = await composing(kind, {listLag: Infinity});

    await save();
    await phone.refreshProject(PROJECT);

    expect(made().map(({content}) => [content.title, content.body])).toEqual([
      [TITLE, 'It squeaks.'],
    ]);
    expect(phone.entry(PROJECT, TITLE).item.fieldValues).not.toHaveProperty([
      phone.field(PROJECT, 'Status').id,
    ]);
    expect(unsentOn(phone)).toEqual({});
  });

  test('is made once by a double tap', async () => {
    const {save, made} = await composing(kind);

    await Promise.all([save(), save()]);

    expect(made()).toHaveLength(1);
  });

  test.each(['drop', 'badGateway', 'internal'])(
    'is found, not resent, after a %s in place of its reply',
    async fault => {
      const {phone, github, save, made} = await composing(kind);
      github.fail(mutation, fault, {afterApplying: true});

      expect((await save()).ok).toBe(true);

      expect(github.requestsFor(mutation)).toHaveLength(1);
      expect(phone.entry(PROJECT, TITLE).item.id).toBe(made()[0].id);
    },
  );

  test('is found by the next run, if the app is killed before the reply', async () => {
    const {phone, github, save, made} = await composing(kind);
    const reply = github.hold(mutation);
    save();
    await reply.arrived;
    phone.app.stop();

    const again = await launch(github, phone.device);

    expect((await save({on: again})).ok).toBe(true);
    expect(github.requestsFor(mutation)).toHaveLength(1);
    expect(made()).toHaveLength(1);
  });

  test('keeps its text when an organization refuses, and says how to get approval', async () => {
    const {phone, github, save, made} = await composing(kind);
    github.organization('orbit').restrictedApps = ['phone'];

    expect(failureLine((await save()).failure)).toMatch(
      /^orbit restricts.*approval/,
    );
    expect(unsentOn(phone)['new/form']).toMatchObject({body: 'It squeaks.'});

    github.organization('orbit').restrictedApps = [];
    await save();
    expect(made()).toHaveLength(1);
  });

  test('is not sent if the attempt can’t be stored', async () => {
    const {phone, github, save} = await composing(kind);
    phone.device.keyValueStore.fault = name => name === 'setItem';

    expect((await save()).failure.kind).toBe('storage');

    expect(github.requestsFor(mutation)).toEqual([]);
  });

  test('is not mistaken for an older one with the same title', async () => {
    const {github, save, made} = await composing(kind);
    await save();
    github.fail(mutation, 'drop');

    expect((await save()).ok).toBe(false);

    expect(made()).toHaveLength(1);
  });
});

test('an issue that was created but not added is only added by the next save', async () => {
  const {phone, github, save, made} = await composing('issue');
  github.fail('addProjectV2ItemById', {type: 'FORBIDDEN'});
  expect((await save()).ok).toBe(false);

  const {value} = await save({title: `${TITLE} twice`, firstTry: 'update'});

  expect(github.requestsFor('createIssue')).toHaveLength(1);
  expect(made().map(({content}) => content.title)).toEqual([TITLE]);
  expect(value.laterText).toBe('inEdit');
  expect(Object.values(unsentOn(phone))).toMatchObject([
    {title: `${TITLE} twice`},
  ]);
});
