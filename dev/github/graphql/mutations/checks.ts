import type {Item, Project, Repository, User} from '../../world/model';
import {demand, load} from '../access';
import type {Call} from '../context';
import {apiError, notImplemented, unprocessable} from '../errors';

const MAX_TITLE = 256;
const MAX_BODY = 65_536;

export interface ItemInput {
  projectId: string;
  itemId: string;
}

export interface TextInput {
  title?: string | null;
  body?: string | null;
}

function withinLength(name: string, text: string, most: number) {
  if ([...text].length > most) {
    throw unprocessable(`${name} is too long (maximum is ${most} characters)`);
  }
  return text;
}

export function nonBlank(name: string, text: string) {
  if (!text.trim()) {
    throw unprocessable(`${name} can't be blank`);
  }
  return text;
}

export const validTitle = (title: string) =>
  withinLength('Title', nonBlank('Title', title).trim(), MAX_TITLE);

export const validBody = (body?: string | null) =>
  withinLength('Body', body ?? '', MAX_BODY);

export const validText = ({title, body}: TextInput) => ({
  ...(typeof title === 'string' && {title: validTitle(title)}),
  ...(typeof body === 'string' && {body: validBody(body)}),
});

/** Input that the stand-in would ignore is an error, as an unknown field is. */
export function refuseOthers(others: object) {
  const name = Object.keys(others).find(key => key !== 'clientMutationId');
  if (name) {
    throw notImplemented(`the input ${name}`);
  }
}

export const loadUsers = (call: Call, ids: string[]) =>
  ids.map(id => load<User>(call, id, 'User'));

export function writableProject(call: Call, id: string) {
  const project = load<Project>(call, id, 'ProjectV2');
  demand(call, project, 'WRITE');
  return project;
}

export function writableItem(call: Call, {projectId, itemId}: ItemInput) {
  const project = writableProject(call, projectId);
  const item = load<Item>(call, itemId, 'ProjectV2Item');
  if (item.project !== project) {
    throw apiError('VALIDATION', 'The item does not exist in the project');
  }
  return item;
}

export function repositoryForIssues(call: Call, id: string) {
  const repository = load<Repository>(call, id, 'Repository');
  demand(call, repository, 'READ');
  if (!repository.hasIssuesEnabled) {
    throw apiError('FORBIDDEN', 'Issues has been disabled in this repository.');
  }
  return repository;
}
