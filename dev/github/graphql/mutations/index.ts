import type {Mutations} from '../context';
import {conversationMutations} from './conversations';
import {fieldMutations} from './fields';
import {issuableMutations} from './issuables';
import {itemMutations} from './items';
import {projectMutations} from './projects';
import {repositoryMutations} from './repositories';
import {subIssueMutations} from './subIssues';
import {valueMutations} from './values';

export const mutations: Mutations = {
  ...projectMutations,
  ...fieldMutations,
  ...repositoryMutations,
  ...itemMutations,
  ...valueMutations,
  ...issuableMutations,
  ...subIssueMutations,
  ...conversationMutations,
};
