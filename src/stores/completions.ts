import {readCompletions, type CompletionQuery} from '../api/github/completions';
import type {Completion} from '../domain/completion';
import {defineResource} from './resource';

export const completions = defineResource<CompletionQuery, Completion[]>({
  name: 'completions',
  isCached: false,
  fetch: (query, {github}) => readCompletions(github, query),
});
