import {changeContent} from '../../world/changes';
import {
  addDraft,
  addItem,
  convertDraft,
  moveItem,
  removeItem,
  setArchived,
} from '../../world/items';
import type {Draft, Item, Project, Issuable} from '../../world/model';
import {demand, load} from '../access';
import type {Call, Mutations} from '../context';
import {unprocessable} from '../errors';
import {
  loadUsers,
  repositoryForIssues,
  validBody,
  validText,
  validTitle,
  writableItem,
  writableProject,
  type ItemInput,
  type TextInput,
} from './checks';

const MAX_ITEMS = 50_000;

interface DraftInput extends TextInput {
  assigneeIds?: string[] | null;
}

function claimPosition(project: Project) {
  if (project.conflicts) {
    project.conflicts--;
    throw unprocessable(
      'Your attempt to move this item created a temporary conflict. Please try again.',
    );
  }
}

function withRoom(project: Project) {
  claimPosition(project);
  if (project.items.length >= MAX_ITEMS) {
    throw unprocessable(`Projects cannot have more than ${MAX_ITEMS} items.`);
  }
  return project;
}

const archiver = (isArchived: boolean) => (input: ItemInput, call: Call) => {
  const item = writableItem(call, input);
  setArchived(call.world, item, isArchived);
  return {item};
};

export const itemMutations: Mutations = {
  addProjectV2ItemById: (
    input: {projectId: string; contentId: string},
    call,
  ) => {
    const project = writableProject(call, input.projectId);
    const issuable = load<Issuable>(
      call,
      input.contentId,
      'Issue',
      'PullRequest',
    );
    return {
      item:
        issuable.items.find(item => item.project === project) ??
        addItem(call.world, withRoom(project), issuable, {}, call.viewer),
    };
  },

  addProjectV2DraftIssue: (
    input: DraftInput & {projectId: string; title: string},
    call,
  ) => {
    const project = withRoom(writableProject(call, input.projectId));
    const seed = {
      title: validTitle(input.title),
      body: validBody(input.body),
      assignees: loadUsers(call, input.assigneeIds ?? []).map(({id}) => id),
    };
    return {projectItem: addDraft(call.world, project, seed, {}, call.viewer)};
  },

  updateProjectV2DraftIssue: (
    input: DraftInput & {draftIssueId: string},
    call,
  ) => {
    const draftIssue = load<Draft>(call, input.draftIssueId, 'DraftIssue');
    demand(call, draftIssue.project, 'WRITE');
    changeContent(call.world, draftIssue, {
      ...validText(input),
      ...(input.assigneeIds && {assignees: loadUsers(call, input.assigneeIds)}),
    });
    return {draftIssue};
  },

  convertProjectV2DraftIssueItemToIssue: (
    input: {itemId: string; repositoryId: string},
    call,
  ) => {
    const {world, viewer} = call;
    const item = load<Item>(call, input.itemId, 'ProjectV2Item');
    demand(call, item.project, 'WRITE');
    if (item.content.__typename !== 'DraftIssue') {
      throw unprocessable('Cannot convert an item that is not a draft issue');
    }
    convertDraft(
      world,
      item,
      repositoryForIssues(call, input.repositoryId),
      viewer,
    );
    return {item};
  },

  updateProjectV2ItemPosition: (
    input: ItemInput & {afterId?: string | null},
    call,
  ) => {
    const item = writableItem(call, input);
    claimPosition(item.project);
    moveItem(
      call.world,
      item,
      input.afterId
        ? writableItem(call, {...input, itemId: input.afterId})
        : null,
    );
    return {items: item.project.items.filter(({isArchived}) => !isArchived)};
  },

  archiveProjectV2Item: archiver(true),
  unarchiveProjectV2Item: archiver(false),

  deleteProjectV2Item: (input: ItemInput, call) => {
    removeItem(call.world, writableItem(call, input));
    return {deletedItemId: input.itemId};
  },
};
