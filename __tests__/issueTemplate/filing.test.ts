import {createItem, unsavedItems} from '../../src/stores/content/createItem';
import {filingRules} from '../../src/stores/issueTemplate/filingRules';
import {loaderOf} from '../../src/stores/resource';
import {openShed} from '../edit/fixtures';
import {finish, pass} from '../faults/simulation/time';
import {isWrite, REFUSAL} from '../support/requests';

const FOLDER = '.github/ISSUE_TEMPLATE';

test('the owner’s public templates apply until the repository has a file of its own', async () => {
  const {github, phone, repository} = await openShed();
  async function names() {
    const {data, notice} = await finish(
      loaderOf(phone.account, filingRules, repository.nameWithOwner).load(
        'pull',
      ),
    );
    expect(notice).toBeUndefined();
    return data.templates.map(({name}) => name);
  }
  expect(await names()).toEqual([]);

  const defaults = github.addRepository(`${repository.owner.login}/.github`, {
    files: {[`${FOLDER}/chore.md`]: '---\nname: Chore\n---'},
  });
  expect(await names()).toEqual([]);
  defaults.isPrivate = false;
  expect(await names()).toEqual(['Chore']);
  repository.files[`${FOLDER}/config.yml`] = 'blank_issues_enabled: true';
  expect(await names()).toEqual([]);
});

describe('an issue with properties', () => {
  async function begin() {
    const stage = await openShed();
    const {github, phone, repository, shed, field, choice, entry} = stage;
    const {id, nameWithOwner} = repository;
    github.addLabel(repository, 'roof');
    github.addMilestone(repository, 'Autumn');
    const parent = entry('Ask mira').content;
    const wanted = {
      title: 'Drip',
      body: '',
      projectId: shed.project.id,
      repository: {id, nameWithOwner},
      properties: {
        fieldValues: {[field('Status').id]: choice('Status', 'Doing')},
        labels: [{name: 'ROOF'}, {name: 'gone'}],
        assignees: [{login: 'Ravi'}],
        issueType: 'bug',
        milestone: {title: 'Autumn'},
        parent: {...parent, repository: nameWithOwner},
      },
    };
    return {
      ...stage,
      file: (changes = {}) =>
        finish(
          createItem(phone.account, unsavedItems.at(phone.account, 'issue/'), {
            ...wanted,
            ...changes,
          }),
        ),
      expectOneWhole(itemCount) {
        const issues = [...repository.issuables.values()].filter(
          ({title}) => title === 'Drip',
        );
        expect(
          issues.map(issue => [
            issue.labels.map(({name}) => name),
            issue.assignees.map(({login}) => login),
            issue.issueType?.name,
            issue.milestone?.title,
            issue.parent?.id,
            issue.items.map(item => github.fieldValue(item, 'Status')),
          ]),
        ).toEqual([
          [
            ['roof'],
            ['ravi'],
            'Bug',
            'Autumn',
            parent.id,
            Array(itemCount).fill('Doing'),
          ],
        ]);
        expect(unsavedItems.list(phone.account)).toEqual([]);
      },
    };
  }

  test('needs no project, and says which name it went without', async () => {
    const {file, expectOneWhole, toasts, repository} = await begin();
    const filing = file({projectId: undefined});

    expect((await filing).ok).toBe(true);

    expectOneWhole(0);
    expect(toasts()).toEqual([
      `Created without “gone” | Not found in ${repository.nameWithOwner}`,
    ]);
  });

  test('joins its form’s projects, and names one that is out of reach', async () => {
    const {github, file, toasts, shed} = await begin();
    const yard = github.addProject({title: 'Yard', owner: 'kiln'});
    const formProjects = [shed.project, {number: 99}, yard].map(
      ({number}) => `Kiln/${number}`,
    );

    expect((await file({formProjects, properties: undefined})).ok).toBe(true);

    const {items} = github.item('Yard', 'Drip').content;
    expect(items.map(({project}) => project.id)).toEqual([
      shed.project.id,
      yard.id,
    ]);
    expect(toasts()).toEqual([expect.stringContaining('Kiln/99')]);
  });

  test.each(
    [1, 2, 3, 4, 5, 6, 7, 8].flatMap(nth => [
      [nth, 'refused'],
      [nth, 'unanswered'],
    ]),
  )('is finished after a relaunch when write %i was %s', async (nth, fate) => {
    const {github, phone, open, file, expectOneWhole} = await begin();
    const writes = new Set();
    const isNth = request =>
      isWrite(request) && writes.add(request).size === nth;
    github.fail(isNth, fate === 'refused' ? REFUSAL : 'badGateway', {
      afterApplying: fate !== 'refused',
    });

    const {ok} = await file();
    expect(ok).toBe(fate !== 'refused');
    if (!ok) {
      await pass(1_000);
      await phone.relaunch();
      await open();
      expect((await file()).ok).toBe(true);
    }

    expectOneWhole(1);
  });
});
