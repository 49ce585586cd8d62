import {groupEntries} from '../../src/domain/projectView/grouping';
import {moveEntry} from '../../src/stores/projectItem/itemMoves';
import {quickAdd} from '../../src/stores/projectView/quickAddStore';
import {signedIn} from '../support/app';

const PROJECT = 'Orbit 2.0';
const DRAFT = 'Decide on the pricing page layout';

const loginsOf = ({assignees}) => assignees.map(({login}) => login).sort();

async function groupedBy(by, prepare) {
  const phone = await signedIn();
  prepare?.(phone.github);
  await phone.openProject(PROJECT);
  const group = name =>
    groupEntries(phone.entries(PROJECT), [], {by}).find(
      ({title}) => title === name,
    );
  const move = ({title}, name) =>
    moveEntry(phone.account, phone.entry(PROJECT, title), {group: group(name)});
  return {phone, github: phone.github, group, move};
}

test('grouped by assignee, a move gives an item exactly its new group’s people', async () => {
  const {github, move} = await groupedBy('assignee');
  const issue = github.issue('orbit/app#412');

  await move(issue, 'jonas');
  expect(loginsOf(issue)).toEqual(['jonas']);
  await move(issue, 'mira, ravi');
  expect(loginsOf(issue)).toEqual(['mira', 'ravi']);
  await move(issue, 'No assignee');
  expect(loginsOf(issue)).toEqual([]);
});

test('quick add under a person assigns the draft to them', async () => {
  const {phone, github, group} = await groupedBy('assignee');
  const wanted = {projectId: github.project(PROJECT).id, title: 'Sweep'};

  await quickAdd(phone.account, 'orbit', group('ravi'), wanted);

  expect(loginsOf(github.item(PROJECT, 'Sweep').content)).toEqual(['ravi']);
});

test('grouped by milestone, a move sets the one of the item’s own repository', async () => {
  const {phone, github, move} = await groupedBy('milestone');
  const issue = github.issue('orbit/app#412');
  const {milestone} = issue;

  await move(issue, 'No milestone');
  expect(issue.milestone).toBeNull();
  await move(issue, milestone.title);
  expect(issue.milestone.id).toBe(milestone.id);

  await move({title: DRAFT}, milestone.title);
  expect(phone.toasts()).toEqual([
    `Moved to ${milestone.title}`,
    'A draft has no milestone.',
  ]);
});

test('a milestone needs no other item of the repository, but the repository must have it', async () => {
  const {phone, github, move} = await groupedBy('milestone', standIn =>
    standIn.edit('orbit/app#398', {milestone: 'App only'}),
  );
  const issue = github.issue('orbit/docs#60');

  await move(issue, '2.0 beta');
  await move(issue, 'App only');

  expect(issue.milestone.title).toBe('2.0 beta');
  expect(issue.milestone.repository.id).toBe(issue.repository.id);
  expect(phone.toasts().at(-1)).toContain(
    'orbit/docs has no milestone “App only”.',
  );
});

test('grouped by type, a move sets an issue’s type, and refuses anything else', async () => {
  const {phone, github, move} = await groupedBy('type');
  const issue = github.issue('orbit/app#412');

  await move(issue, 'Feature');
  expect(issue.issueType.name).toBe('Feature');
  await move(issue, 'No type');
  expect(issue.issueType).toBeNull();
  await move({title: DRAFT}, 'Feature');
  expect(phone.toasts().at(-1)).toBe('Only issues have a type.');
});
