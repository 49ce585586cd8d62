import {projectDirectory} from '../../src/stores/project/projectDirectory';
import {loaderOf} from '../../src/stores/resource';
import {expectSameAsGitHub} from '../faults/simulation/checks';
import {projectsScreen} from '../faults/simulation/screens';
import {setStage} from '../faults/simulation/stage';
import {finish, pass} from '../faults/simulation/time';
import {load, openProjects, pointsSpent} from './fixtures';

/** As from the Projects tab, whose list has told the project's size. */
async function withListedProject(count) {
  const stage = await setStage({paced: true});
  const project = stage.github.addLargeProject(count);
  await finish(
    loaderOf(stage.phone.account, projectDirectory, null).load('open'),
  );
  stage.github.requests.length = 0;
  return {...stage, project};
}

const rowsAskedFor = ({github}) =>
  github
    .requestsFor(/ItemsPage|Hydrate/)
    .map(({variables: {first, last, ids}}) => first ?? last ?? ids.length)
    .reduce((sum, size) => sum + size);

test.each([
  [100, 2, 5],
  [437, 4, 22],
  [1_000, 4, 47],
])(
  'a first load of %i items keeps %i lanes busy, and reads each row once for %i points',
  async (count, lanes, points) => {
    const stage = await withListedProject(count);

    const time = await openProjects(stage, stage.project);

    expectSameAsGitHub(stage);
    expect([rowsAskedFor(stage), pointsSpent(stage)]).toEqual([count, points]);
    const processing = stage.github.requests.reduce(
      (sum, request) => sum + request.processing,
      0,
    );
    expect(processing / time).toBeGreaterThan(0.85 * lanes);
  },
);

test.each([60, 300])(
  'items added since the list counted %i need no second pass',
  async count => {
    const stage = await withListedProject(count);
    stage.github.fillProject(stage.project, 7);

    await openProjects(stage, stage.project);

    expectSameAsGitHub(stage);
    expect(rowsAskedFor(stage)).toBe(count + 7);
    expect(stage.github.requestsFor('Hydrate')).toEqual([]);
  },
);

test.each([100, 400])(
  'of %i items, one that is removed after it was read takes no other’s place',
  async count => {
    const stage = await withListedProject(count);
    stage.phone.show(projectsScreen([stage.project]));
    await pass(200);

    stage.github.removeItem(stage.project.items[3]);
    await load(stage, 'open');

    expectSameAsGitHub(stage);
  },
);
