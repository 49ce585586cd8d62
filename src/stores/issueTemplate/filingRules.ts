import {fetchFilingRules} from '../../api/github/issueTemplate/templates';
import type {FilingRules} from '../../domain/issueTemplate';
import {defineResource} from '../resource';

/** By "owner/name". */
export const filingRules = defineResource<string, FilingRules>({
  name: 'filingRules',
  staleAfterMs: 10 * 60_000,
  fetch: (nameWithOwner, {github}) => fetchFilingRules(github, nameWithOwner),
});
