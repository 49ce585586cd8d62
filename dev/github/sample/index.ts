import {addAssignableBot} from '../world/accounts';
import type {World} from '../world/world';
import {addAccounts} from './accounts';
import {addActivity} from './activity';
import {addConversations, addLongReads} from './conversations';
import {addLargeProject} from './generated';
import {addHistory} from './history';
import {addOrbitIssues} from './orbitIssues';
import {addOrbitProjects} from './orbitProjects';
import {addOrbitPulls} from './orbitPulls';
import {addPersonalProjects} from './personal';
import {addTeamWeek} from './teamWeek';
import {addTemplates} from './templates';

/** A small company that makes a file-sharing app, with dates around today. */
export function addSampleWorkspace(
  world: World,
  {largeProject = false, history = false},
) {
  addAccounts(world);
  addTemplates(world);
  addOrbitIssues(world);
  addOrbitPulls(world);
  addConversations(world);
  addOrbitProjects(world);
  addPersonalProjects(world);
  addActivity(world);
  if (history) {
    addHistory(world);
    addTeamWeek(world);
  }
  if (largeProject) {
    addLargeProject(world, 5000, {
      owner: 'orbit',
      title: 'Platform backlog',
      repository: 'orbit/platform',
    });
    addLongReads(world);
  }
  addAssignableBot(world, 'orbit/app');
}
