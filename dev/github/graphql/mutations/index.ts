import type {Mutations} from '../context';
import {conversationMutations} from './conversations';
import {issuableMutations} from './issuables';
import {itemMutations} from './items';
import {valueMutations} from './values';

export const mutations: Mutations = {
  ...itemMutations,
  ...valueMutations,
  ...issuableMutations,
  ...conversationMutations,
};
