import {createItem, unsavedItems} from '../../src/stores/content/createItem';
import {questionIn} from '../../src/stores/content/creationStep';
import {
  quickAdd,
  quickDrafts,
  sendQuickDraft,
} from '../../src/stores/projectView/quickAddStore';
import {finish, pass} from '../faults/simulation/time';
import {REFUSAL} from '../support/requests';
import {openShed} from './fixtures';

describe('quick add', () => {
  async function withQuickAdd() {
    const stage = await openShed({listLag: Infinity});
    const {phone, shed, group} = stage;
    const kept = () => quickDrafts.list(phone.account);
    const wanted = {projectId: shed.project.id, title: 'Sweep'};
    return {
      ...stage,
      wanted,
      add: () => quickAdd(phone.account, 'shed', group('Done'), wanted),
      async expectRetryToFinish() {
        await finish(sendQuickDraft(phone.account, kept()[0]));
        expect(shed.titles().filter(it => it === 'Sweep')).toHaveLength(1);
        expect(shed.value('Sweep')).toBe('Done');
        expect(kept()).toEqual([]);
      },
    };
  }

  test('Retry asks before it makes a draft again that has left the project', async () => {
    const {github, phone, shed, add} = await withQuickAdd();
    github.fail('SetFieldValue', REFUSAL);
    await finish(add());
    github.removeItem(shed.project.items.at(-1));
    const retry = answers =>
      finish(
        sendQuickDraft(
          phone.account,
          quickDrafts.list(phone.account)[0],
          answers,
        ),
      );

    expect(questionIn((await retry()).failure)).toBe('resend');
    expect(shed.titles()).not.toContain('Sweep');
    await retry({mayResend: true});
    expect(shed.value('Sweep')).toBe('Done');
  });

  test.each(['AddDraft', 'SetFieldValue'])(
    'after a refused %s, Retry makes one draft with the value first chosen',
    async operation => {
      const {github, add, expectRetryToFinish} = await withQuickAdd();
      github.fail(operation, REFUSAL);

      expect((await finish(add())).ok).toBe(false);

      await expectRetryToFinish();
    },
  );

  test('killed between the draft and its status, Retry finishes the same draft', async () => {
    const {phone, network, shed, open, add, expectRetryToFinish} =
      await withQuickAdd();
    const fates = [{upMs: 3_000_000}];
    network.fateOf = ({data}) => data.includes('SetFieldValue') && fates.pop();
    add();
    await pass(1_000);

    await phone.relaunch();
    await open();

    expect(shed.value('Sweep')).toBeNull();
    await expectRetryToFinish();
  });

  test('a title kept by version 1, without its value, goes to the group in its key', async () => {
    const {phone, group, wanted, expectRetryToFinish} = await withQuickAdd();

    phone
      .unsent()
      .keep(`quickDraft/shed/1/${group('Done').key}`, {...wanted, body: ''}, 1);

    await expectRetryToFinish();
  });
});

describe('the form, after a first try that went through', () => {
  async function withForm(kind) {
    const stage = await openShed();
    const {phone, shed, repository} = stage;
    const {id, nameWithOwner, lastNumber} = repository;
    const slot = unsavedItems.at(phone.account, 'form');
    const first = {
      projectId: shed.project.id,
      title: 'First',
      body: '',
      repository: kind === 'issue' ? {id, nameWithOwner} : undefined,
    };
    return {
      ...stage,
      slot,
      save: (changes, answers) =>
        createItem(phone.account, slot, {...first, ...changes}, answers),
      newIssues: () =>
        [...repository.issuables.values()]
          .filter(({number}) => number > lastNumber)
          .map(({title}) => title),
    };
  }

  test.each([
    ['finish', ['First'], 'First', 'Second'],
    ['leave', ['First', 'Second'], 'Second', undefined],
  ])(
    'asks about other text, and can %s the first',
    async (firstTry, issues, added, leftInForm) => {
      const {github, shed, slot, save, newIssues} = await withForm('issue');
      github.fail('AddItem', REFUSAL);
      await finish(save());

      const {failure} = await finish(save({title: 'Second'}));
      expect(questionIn(failure)).toBe('firstTry');
      await finish(save({title: 'Second'}, {firstTry}));

      expect(newIssues()).toEqual(issues);
      expect(shed.titles().slice(8)).toEqual([added]);
      expect(slot.get()?.title).toBe(leftInForm);
      expect(slot.get()?.attempt).toBeUndefined();
    },
  );

  test.each([
    ['draft', 'project', 'Shed'],
    ['issue', 'project', 'kiln/works, for Shed'],
    ['issue', 'repository', 'kiln/works, for Shed'],
  ])(
    'says where an unconfirmed %s went when its %s is changed',
    async (kind, part, place) => {
      const {github, phone, small, save, cutAfterWrite} = await withForm(kind);
      const {id, nameWithOwner} = github.addRepository('kiln/yard');
      await cutAfterWrite(save());
      phone.setOnline(true);

      const {failure} = await finish(
        save(
          part === 'project'
            ? {projectId: small.id}
            : {repository: {id, nameWithOwner}},
        ),
      );

      expect(failure.message).toBe(`“First” was created in ${place}.`);
    },
  );
});
