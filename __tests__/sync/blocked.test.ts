import {failureLine} from '../../src/domain/failureText';
import {mentions, NEWEST_MENTIONS} from '../../src/stores/myWork/mentions';
import {workItems} from '../../src/stores/myWork/workItems';
import {projectDirectory} from '../../src/stores/project/projectDirectory';
import {expectSameAsGitHub} from '../faults/simulation/checks';
import {
  itemScreen,
  myWorkScreen,
  projectsScreen,
} from '../faults/simulation/screens';
import {setStage} from '../faults/simulation/stage';
import {load, open, relaunchOffline, shownState} from './fixtures';

const setPolicy = policy => github => {
  const kiln = github.organization('kiln');
  Object.assign(kiln, policy);
  return () => Object.keys(policy).forEach(name => (kiln[name] = false));
};

const BLOCKS = [
  [
    'a proxy’s page',
    github => github.fail(/./, 'proxyRefusal', {times: Infinity}),
    /blocked on this network.*use another/,
  ],
  [
    'an IP allow list',
    setPolicy({isIpRestricted: true}),
    /kiln has an IP allow list.*VPN/,
  ],
  [
    'lapsed single sign-on',
    setPolicy({samlRequired: true}),
    /single sign-on session/,
  ],
  [
    'lapsed single sign-on that only a header tells of',
    setPolicy({samlRequired: true, isOmittedWithoutSignOn: true}),
    /single sign-on session/,
  ],
];

const directoryScreen = ({projects}) => ({
  loads: [[projectDirectory, null]],
  shown: phone =>
    phone.data(projectDirectory, null).organizations[0]?.projects.length,
  actual: () => projects.filter(({owner}) => owner.login === 'kiln').length,
});

const SCREENS = [
  ['My Work', ({repository}) => myWorkScreen(repository, 'assigned')],
  ['the list of projects', directoryScreen],
  ['the organization’s project', ({small}) => projectsScreen([small])],
  [
    'a personal project of its issues',
    ({personal}) => projectsScreen([personal]),
  ],
  ['an issue', ({issues}) => itemScreen(issues[1])],
  ['a pull request', ({pulls}) => itemScreen(pulls[1])],
];

function causeOn(stage) {
  const {failure, notice} = shownState(stage);
  return failure ?? notice;
}

describe.each(BLOCKS)('under %s', (_block, block, wording) => {
  test.each(SCREENS)('%s keeps its copy and says why', async (_, screenOf) => {
    const stage = await setStage();
    await open(stage, screenOf(stage));
    const lift = block(stage.github);

    await load(stage, 'pull');
    expect(failureLine(causeOn(stage))).toMatch(wording);
    await load(stage, 'background');
    expectSameAsGitHub(stage);
    await relaunchOffline(stage);
    expectSameAsGitHub(stage);

    lift();
    stage.github.edit(stage.issues[0], {title: 'Changed meanwhile'});
    stage.phone.setOnline(true);
    await load(stage, 'background');
    expectSameAsGitHub(stage);
    expect(causeOn(stage)).toBeUndefined();
  });

  test('mentions and the project facts of My Work stay', async () => {
    const stage = await setStage();
    const {github, phone, repository} = stage;
    const {id} = github.addIssue(repository, {title: 'Ask', body: 'Hi @mira'});
    await open(stage, myWorkScreen(repository, 'assigned'));
    await open(stage, {
      loads: [
        [mentions, NEWEST_MENTIONS],
        [workItems, 'assigned'],
      ],
    });
    const facts = phone.data(workItems, 'assigned');
    expect(facts[stage.issues[0].id]).toHaveLength(2);
    block(github);

    await load(stage, 'pull');

    expect(phone.data(mentions, NEWEST_MENTIONS).contentIds).toEqual([id]);
    expect(phone.data(workItems, 'assigned')).toEqual(facts);
  });
});

test('a proxy’s 401 ends no session', async () => {
  const stage = await setStage();
  const page = {status: 401, body: '<html>Sign in to the network</html>'};
  stage.github.fail('/api/graphql', page, {times: Infinity});

  await open(stage, projectsScreen([stage.small]));

  expect(stage.phone.session().status).toBe('signedIn');
});
