import {
  addLabel,
  addMilestone,
  addOrganization,
  addRepository,
  addTeam,
  addUser,
} from '../world/accounts';
import {addIssueField} from '../world/fields';
import type {World} from '../world/world';
import {inDays} from './calendar';

const PEOPLE = {
  ravi: 'Ravi Menon',
  jonas: 'Jonas Lindqvist',
  lena: 'Lena Fischer',
  tomas: 'Tomás Ribeiro',
};

const LABELS = {
  bug: {color: 'd73a4a', description: 'Something is broken'},
  enhancement: {color: '2ea870', description: 'A new or better feature'},
  backend: {color: '1d76db', description: 'Servers and storage'},
  docs: {color: '0e8a16', description: 'Guides and reference'},
  design: {color: 'd4c5f9', description: 'Needs a design first'},
  performance: {color: 'e99695', description: 'Speed or memory'},
  P1: {color: 'fbca04', description: 'Blocks the next release'},
  'good first issue': {
    color: '7057ff',
    description: 'Small and self-contained',
  },
};

const ORBIT_REPOSITORIES = {
  app: 'Orbit for phones and tablets',
  api: 'The sync and sharing service',
  docs: 'Guides and reference',
  infra: 'Builds and deployment',
  platform: 'Shared libraries and storage',
};

export function addAccounts(world: World) {
  const people = Object.entries(PEOPLE).map(([login, name]) =>
    addUser(world, login, name),
  );
  addOrganization(world, 'orbit', {
    name: 'Orbit',
    members: [world.viewer, ...people],
  });
  addTeam(world, 'orbit', 'mobile', ['mira', 'ravi']);
  addIssueField(world, 'orbit', {
    name: 'Urgency',
    type: 'SINGLE_SELECT',
    options: {Now: 'RED', Soon: 'YELLOW', Later: 'GRAY'},
  });
  addIssueField(world, 'orbit', {name: 'Effort', type: 'NUMBER'});
  addIssueField(world, 'orbit', {name: 'Start date', type: 'DATE'});
  addIssueField(world, 'orbit', {name: 'Target date', type: 'DATE'});
  addOrganization(world, 'open-atlas', {
    name: 'Open Atlas',
    members: ['mira', 'lena'],
  });

  for (const [name, description] of Object.entries(ORBIT_REPOSITORIES)) {
    const repository = addRepository(world, `orbit/${name}`, {
      description,
      isPrivate: name !== 'docs',
    });
    addMilestone(world, repository, '1.9', {
      state: 'CLOSED',
      dueOn: inDays(world, -30),
    });
    addMilestone(world, repository, '2.0 beta', {dueOn: inDays(world, 21)});
    addMilestone(world, repository, '2.0', {dueOn: inDays(world, 56)});
  }
  addRepository(world, 'mira/trailhead', {
    description: 'Offline maps for day hikes',
    roles: {ravi: 'WRITE'},
  });
  addRepository(world, 'mira/dotfiles', {isPrivate: false});
  addRepository(world, 'open-atlas/tiles', {
    description: 'Vector map tiles',
    isPrivate: false,
    roles: {mira: 'READ'},
  });

  for (const repository of world.repositories.values()) {
    Object.entries(LABELS).forEach(([name, seed]) =>
      addLabel(world, repository, name, seed),
    );
  }
}
