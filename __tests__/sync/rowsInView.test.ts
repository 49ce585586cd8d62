import {HOUR, MINUTE} from '../../dev/github/world/time';
import {watchRow} from '../../src/stores/resource';
import {expectSameAsGitHub} from '../faults/simulation/checks';
import {setStage} from '../faults/simulation/stage';
import {delay} from '../faults/simulation/time';
import {load, openProjects} from './fixtures';

test.each([
  ['many items were touched today', {}],
  ['GitHub’s lists lag', {listLag: 3 * MINUTE}],
])(
  'an edit in view shows after two short requests, though %s',
  async (_, settings) => {
    const stage = await setStage();
    const {github, phone} = stage;
    const project = github.addLargeProject(200);
    github.earlier(HOUR, () =>
      project.items
        .slice(110)
        .forEach(item => github.setValue(item, 'Estimate', 2)),
    );
    await openProjects(stage, project);
    phone
      .entries()
      .slice(0, 15)
      .forEach(({item}) => watchRow(phone.account, item));
    Object.assign(github.settings, {paced: true}, settings);
    github.setValue(project.items[3], 'Estimate', 21);

    await Promise.all([
      load(stage, 'pull'),
      delay(800).then(() => expectSameAsGitHub(stage)),
    ]);
  },
);

test('a pull on a project of one page shows an edit in view while GitHub’s lists lag', async () => {
  const stage = await setStage({listLag: 3 * MINUTE});
  const {github, phone, small} = stage;
  await openProjects(stage, small);
  phone.entries().forEach(({item}) => watchRow(phone.account, item));
  github.setValue(small.items[0], 'Estimate', 21);

  await load(stage, 'pull');

  expectSameAsGitHub(stage);
});
