import {myWork} from '../../src/stores/myWork/myWork';
import {addToProject} from '../../src/stores/projectItem/addToProject';
import {
  convertDraft,
  removeFromProject,
} from '../../src/stores/projectItem/membershipEdits';
import {memberships} from '../../src/stores/projectItem/memberships';
import {signedIn} from '../support/app';
import {preferencesOn} from '../support/preferences';
import {isWrite, REFUSAL} from '../support/requests';
import {SKETCH, STALL} from '../support/sample';
import {openDetail} from './fixtures';

describe('the projects of an issue', () => {
  async function withForeignProject() {
    const phone = await signedIn();
    const project = phone.github.addProject({
      owner: 'open-atlas',
      title: 'Partners',
    });
    return {phone, project, item: phone.github.addItem(project, STALL)};
  }

  test('are found without opening any, archived items aside', async () => {
    const phone = await signedIn();
    const {github} = phone;
    github.setArchived(github.addItem('Orbit 1.9', 'orbit/app#398'), true);
    const page = await openDetail(phone, 'orbit/app#398');
    expect(page.projectTitles()).toEqual(['Orbit 2.0', 'Roadmap']);
  });

  test('page to their end', async () => {
    const phone = await signedIn();
    for (let count = 0; count < 24; count += 1) {
      phone.github.addItem(
        phone.github.addProject({owner: 'orbit', title: `Team ${count}`}),
        STALL,
      );
    }
    expect((await openDetail(phone, STALL)).projectTitles()).toHaveLength(25);
  });

  test('include a personal one, which GitHub doesn’t list', async () => {
    const phone = await signedIn();
    phone.github.addItem('Side projects', STALL);
    expect((await openDetail(phone, STALL)).projectTitles()).toEqual([
      'Orbit 2.0',
      'Side projects',
    ]);
  });

  test('include another organization’s that is followed', async () => {
    const {phone, project} = await withForeignProject();
    await preferencesOn(phone).setFollowed(project.id, true);
    expect((await openDetail(phone, STALL)).projectTitles()).toContain(
      'Partners',
    );
  });

  test('include one known only from the cache, for as long as it holds the issue', async () => {
    const {phone, item} = await withForeignProject();
    await phone.openProject('Partners');
    const relaunched = await phone.relaunch();
    const page = await openDetail(relaunched, STALL);
    expect(page.projectTitles()).toEqual(['Orbit 2.0', 'Partners']);

    phone.github.removeItem(item);
    await relaunched.loader(memberships, page.id).load('pull');
    expect(page.projectTitles()).toEqual(['Orbit 2.0']);
  });

  test('show although the search of other projects fails', async () => {
    const phone = await signedIn();
    phone.github.fail('ForeignMemberships', 'badGateway');
    const page = await openDetail(phone, STALL);
    expect(page.projectTitles()).toEqual(['Orbit 2.0']);
    expect(phone.loader(memberships, page.id).state().failure).toBeUndefined();
  });
});

describe('adding and removing', () => {
  const homesOf = ({onGitHub}) =>
    onGitHub.items.map(({project}) => project.title);

  test('an added project shows at once, and after a relaunch offline', async () => {
    const phone = await signedIn({listLag: Infinity});
    const page = await openDetail(phone, STALL);
    await addToProject(
      phone.account,
      phone.github.project('Side projects'),
      page.id,
    );
    expect(homesOf(page)).toEqual(['Orbit 2.0', 'Side projects']);
    const offline = await openDetail(
      await phone.relaunch({online: false}),
      STALL,
    );
    expect(offline.projectTitles()).toEqual(['Orbit 2.0', 'Side projects']);
  });

  test.each(['arrives', 'is lost'])(
    'a removed item stays away while lists lag, if the reply %s',
    async reply => {
      const phone = await signedIn();
      const {github} = phone;
      github.addItem('Side projects', STALL);
      github.settings.listLag = Infinity;
      await phone.openProject('Side projects');
      const page = await openDetail(phone, STALL);
      if (reply === 'is lost') {
        github.fail('deleteProjectV2Item', 'drop', {afterApplying: true});
      }
      expect(
        (await removeFromProject(phone.account, page.item('Side projects'))).ok,
      ).toBe(true);
      await phone.loader(memberships, page.id).load('pull');
      expect(homesOf(page)).toEqual(['Orbit 2.0']);
      expect(page.projectTitles()).toEqual(['Orbit 2.0']);
      expect(phone.entry('Side projects', page.onGitHub.title)).toBeUndefined();
    },
  );

  test.each([
    [
      'an addition',
      (phone, page) =>
        addToProject(phone.account, phone.github.project('Roadmap'), page.id),
    ],
    [
      'a removal',
      (phone, page) => removeFromProject(phone.account, page.item()),
    ],
  ])('%s that GitHub refuses changes nothing', async (_, act) => {
    const phone = await signedIn();
    const page = await openDetail(phone, STALL);
    phone.github.fail(isWrite, REFUSAL);
    await act(phone, page);
    expect(page.projectTitles()).toEqual(['Orbit 2.0']);
    expect(phone.toasts()).toEqual(['No access. Not today.']);
  });
});

describe('converting a draft', () => {
  async function convert(...fault) {
    const phone = await signedIn({searchLag: Infinity});
    const {github} = phone;
    github.item('Orbit 2.0', SKETCH).content.assignees = [github.viewer];
    await Promise.all([
      phone.openProject('Orbit 2.0'),
      phone.open(myWork, 'assigned'),
    ]);
    const page = await openDetail(phone, SKETCH);
    if (fault.length > 0) {
      github.fail('ConvertDraft', ...fault);
    }
    const docs = github.repository('orbit/docs');
    await convertDraft(phone.account, page.item(), docs.id);
    return {
      phone,
      shown: phone.entry('Orbit 2.0', SKETCH).content,
      issues: [...docs.issuables.values()].filter(
        ({title}) => title === SKETCH,
      ),
    };
  }

  test.each([
    ['arrives', []],
    ['is lost', ['drop', {afterApplying: true}]],
  ])(
    'makes one issue, shown in the project and My Work, if the reply %s',
    async (_, fault) => {
      const {phone, shown, issues} = await convert(...fault);
      expect(issues.map(({id}) => id)).toEqual([shown.id]);
      expect(
        phone.loader(myWork, 'assigned').state().data.contentIds,
      ).toContain(shown.id);
      expect(phone.toasts()).toEqual([]);
    },
  );

  test('keeps the draft when GitHub refuses', async () => {
    const {phone, shown, issues} = await convert(REFUSAL);
    expect(issues).toHaveLength(0);
    expect(shown.kind).toBe('draft');
    expect(phone.toasts()).toEqual(['No access. Not today.']);
  });
});
