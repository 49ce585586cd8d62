import {MINUTE, SECOND} from '../../dev/github/world/time';
import {setAssignees, setLabels} from '../../src/stores/content/listEdits';
import {saveText} from '../../src/stores/content/textEdits';
import {setItemField} from '../../src/stores/projectItem/fieldEdits';
import {useRecords} from '../../src/stores/records/recordStore';
import {expectSameAsGitHub} from '../faults/simulation/checks';
import {myWorkScreen, projectsScreen} from '../faults/simulation/screens';
import {setStage} from '../faults/simulation/stage';
import {finish, pass} from '../faults/simulation/time';
import {load, open} from './fixtures';

// Stamps count whole seconds, so they can't tell which of these two changes is the later.

const SCREENS = {
  'a project': ({small}) => projectsScreen([small]),
  Followed: ({github, small}) =>
    projectsScreen([
      ...Array.from({length: 6}, (_, seed) =>
        github.addLargeProject(3, {seed}),
      ),
      small,
    ]),
  'My Work': ({repository}) => myWorkScreen(repository, 'assigned'),
};

const PROPERTIES = {
  title: {
    values: ['First', 'Last'],
    read: ({title}) => title,
    write: ({phone}, {id, title}, edited) =>
      saveText(phone.account, id, {
        base: {title, body: ''},
        edited: {title: edited, body: ''},
      }),
  },
  labels: {
    values: [['bug'], ['docs']],
    read: ({labels}) => labels.map(({name}) => name),
    write: ({phone, repository}, content, names) =>
      setLabels(
        phone.account,
        content,
        repository.labels.filter(({name}) => names.includes(name)),
      ),
  },
  assignees: {
    values: [
      ['mira', 'ravi'],
      ['mira', 'jonas'],
    ],
    read: ({assignees}) => assignees.map(({login}) => login),
    write: ({phone, github}, content, logins) =>
      setAssignees(
        phone.account,
        content,
        logins.map(login => github.user(login)),
      ),
  },
};

/** Opens a screen while GitHub's lists lag, and waits for a second to begin. */
async function watching(screen, property) {
  const stage = await setStage({listLag: MINUTE, searchLag: MINUTE});
  const {github, phone} = stage;
  const [issue] = stage.issues;
  const {values, read, write} = PROPERTIES[property];
  await open(
    stage,
    github.earlier(10 * MINUTE, () => SCREENS[screen](stage)),
  );
  await pass(SECOND - (Date.now() % SECOND));

  const held = () => phone.records().contents.get(issue.id);
  const shown = [read(held())];
  const stamps = new Set();
  useRecords.of(phone.account).subscribe(() => {
    if (String(read(held())) !== String(shown.at(-1))) {
      shown.push(read(held()));
      stamps.add(held().updatedAt);
    }
  });
  return {
    stage,
    values,
    here: value => write(stage, held(), value),
    colleague: async value => github.edit(issue, {[property]: value}),
    /** Gives the values that came after the one that the issue began with. */
    shownUnderOneStamp() {
      expect(stamps.size).toBe(1);
      return shown.slice(1);
    },
  };
}

describe.each(Object.keys(SCREENS))('in %s', screen => {
  test.each([
    ['title', 'colleague', 'colleague', 'timed refresh'],
    ['assignees', 'colleague', 'colleague', 'pull'],
    ['labels', 'here', 'colleague', 'timed refresh'],
    ['title', 'here', 'colleague', 'pull'],
    ['title', 'colleague', 'here', 'timed refresh'],
  ])(
    'of two changes of the %s in a second (%s, %s), the last stands after a %s',
    async (property, firstBy, lastBy, refresh) => {
      const scene = await watching(screen, property);
      const {stage, values} = scene;
      await finish(scene[firstBy](values[0]));
      await load(stage, 'pull');
      await finish(scene[lastBy](values[1]));

      await (refresh === 'pull' ? load(stage, 'pull') : pass(2 * MINUTE));
      expect(scene.shownUnderOneStamp()).toEqual(values);

      await pass(6 * MINUTE);
      expect(scene.shownUnderOneStamp()).toEqual(values);
      expectSameAsGitHub(stage);
    },
  );

  test.each(Object.keys(PROPERTIES))(
    'the late reply to a change of the %s doesn’t undo a colleague’s of the same second',
    async property => {
      const {stage, values, ...scene} = await watching(screen, property);
      const reply = stage.github.hold(({kind}) => kind === 'mutation');
      const edit = scene.here(values[0]);
      await finish(reply.arrived);
      await scene.colleague(values[1]);
      await load(stage, 'pull');

      reply.release();

      expect(await finish(edit)).toMatchObject({ok: true});
      expect(scene.shownUnderOneStamp()).toEqual([values[1]]);
    },
  );
});

test('the late reply to a change of a field hides a colleague’s for seconds at most', async () => {
  const {stage} = await watching('a project', 'title');
  const {github, phone, small} = stage;
  const [{id}] = small.items;
  const held = () => phone.records().items.get(id);
  const field = phone
    .records()
    .projects.get(small.id)
    .fields.find(({name}) => name === 'Estimate');
  const reply = github.hold(({kind}) => kind === 'mutation');
  const edit = setItemField(phone.account, {
    item: held(),
    field,
    value: {type: 'number', number: 3},
  });
  await finish(reply.arrived);
  github.setValue(small.items[0], 'Estimate', 8, 'jonas');
  await load(stage, 'pull');

  reply.release();

  expect(await finish(edit)).toMatchObject({ok: true});
  await pass(7 * SECOND);
  expect(held().fieldValues[field.id].number).toBe(8);
});

test.each([
  ['taken off and put back', [[], ['mira']]],
  ['put on and taken off', [['mira'], []]],
])(
  'My Work follows a person who is %s in a second',
  async (_, [first, last]) => {
    const stage = await setStage({searchLag: MINUTE});
    const {github, issues} = stage;
    const issue = issues[last.length > 0 ? 0 : 2];
    await open(stage, SCREENS['My Work'](stage));
    await pass(SECOND - (Date.now() % SECOND));
    github.edit(issue, {assignees: first});
    github.catchUp();
    await load(stage, 'pull');
    expectSameAsGitHub(stage);

    github.edit(issue, {assignees: last});
    await pass(2 * MINUTE);

    expectSameAsGitHub(stage);
  },
);
