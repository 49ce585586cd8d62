import {
  fetchCompletions,
  type CompletionQuery,
} from '../../api/github/conversation/completions';
import type {Completion} from '../../domain/conversation/completion';
import {defineResource} from '../resource';

export const completions = defineResource<CompletionQuery, Completion[]>({
  name: 'completions',
  isCached: false,
  fetch: (query, {github}) => fetchCompletions(github, query),
});
