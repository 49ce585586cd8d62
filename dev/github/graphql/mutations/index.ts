import type {Mutations} from '../context';
import {conversationMutations} from './conversations';
import {itemMutations} from './items';
import {topicMutations} from './topics';
import {valueMutations} from './values';

export const mutations: Mutations = {
  ...itemMutations,
  ...valueMutations,
  ...topicMutations,
  ...conversationMutations,
};
