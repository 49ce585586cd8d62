import {MINUTE, SECOND} from '../../dev/github/world/time';
import {approximateQuery} from '../../src/domain/projectView/approximateQuery';
import {EMPTY_FILTER} from '../../src/domain/projectView/viewConfig';
import {viewItems} from '../../src/stores/projectItem/sync/viewItems';
import {watchResource} from '../../src/stores/resource';
import {expectSameAsGitHub} from '../faults/simulation/checks';
import {projectsScreen} from '../faults/simulation/screens';
import {setStage} from '../faults/simulation/stage';
import {pass} from '../faults/simulation/time';
import {openProjects} from './fixtures';

test('a large first load puts the open view first, and keeps within GitHub’s minute across a relaunch', async () => {
  const stage = await setStage({paced: true});
  const {github, phone} = stage;
  const project = github.addLargeProject(3_300);
  const filter = {
    ...EMPTY_FILTER,
    query: 'priority:high',
    status: [{name: 'In review'}],
    assignee: [{name: 'Me', keyword: 'me'}],
  };
  const matching = project.items.filter(
    item =>
      github.fieldValue(item, 'Status') === 'In review' &&
      github.fieldValue(item, 'Priority') === 'High' &&
      item.content.assignees.length > 0,
  );
  phone.show(projectsScreen([project]));
  await pass(SECOND);

  watchResource(phone.account, viewItems, {
    projectId: project.id,
    query: approximateQuery(filter, phone.records().projects.get(project.id)),
  });
  await pass(5 * SECOND);
  const shownIds = phone.entries().map(({item}) => item.id);
  expect(matching.length).toBeGreaterThan(20);
  expect(matching.filter(({id}) => !shownIds.includes(id))).toHaveLength(0);

  await pass(45 * SECOND);
  await phone.relaunch();
  await openProjects(stage, project);

  expectSameAsGitHub(stage);
  const processingFrom = ({startedAt: from}) =>
    github.requests
      .filter(({startedAt}) => startedAt >= from && startedAt < from + MINUTE)
      .reduce((sum, {processing}) => sum + processing, 0);
  expect(Math.max(...github.requests.map(processingFrom))).toBeLessThan(MINUTE);
});
