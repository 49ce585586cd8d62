import type {Mutations} from '../context';
import {blockerMutations} from './blockers';
import {conversationMutations} from './conversations';
import {fieldMutations} from './fields';
import {issuableMutations} from './issuables';
import {itemMutations} from './items';
import {mergeMutations} from './merging';
import {projectMutations} from './projects';
import {reactionMutations} from './reactions';
import {repositoryMutations} from './repositories';
import {statusUpdateMutations} from './statusUpdates';
import {reviewMutations} from './reviews';
import {subIssueMutations} from './subIssues';
import {valueMutations} from './values';

export const mutations: Mutations = {
  ...projectMutations,
  ...statusUpdateMutations,
  ...fieldMutations,
  ...repositoryMutations,
  ...mergeMutations,
  ...reviewMutations,
  ...itemMutations,
  ...valueMutations,
  ...issuableMutations,
  ...blockerMutations,
  ...subIssueMutations,
  ...reactionMutations,
  ...conversationMutations,
};
