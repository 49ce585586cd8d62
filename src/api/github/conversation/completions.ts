import type {Content} from '../../../domain/content';
import type {Completion, Sign} from '../../../domain/conversation/completion';
import {ownerAndName} from '../../../domain/repository';
import {literalWords} from '../../../domain/search/searchQuery';
import {fetchNumberInRepository, searchContent} from '../search/search';
import {nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {MentionableUsersDocument} from './generated/completions';

export interface CompletionQuery {
  /** "owner/name" */
  repository: string;
  sign: Sign;
  /** One word, or nothing for the usual choices. */
  query: string;
}

const toCompletion = (content: Content): Completion => ({
  value: String(content.number),
  detail: content.title,
});

/** The best few people or issues for what was typed after @ or #. */
export async function fetchCompletions(
  github: Reader,
  {repository, sign, query}: CompletionQuery,
): Promise<Completion[]> {
  const {owner, name} = ownerAndName(repository);
  if (sign === '@') {
    const {data} = await github.query(MentionableUsersDocument, {
      owner,
      name,
      query,
    });
    return nodesOf(data.repository?.mentionableUsers).map(user => ({
      value: user.login,
      detail: user.name ?? '',
      avatarUrl: user.avatarUrl,
    }));
  }
  if (/^\d{1,9}$/.test(query)) {
    const found = await fetchNumberInRepository(
      github,
      repository,
      Number(query),
    );
    return found.map(toCompletion);
  }
  const words = query && `${literalWords(query)} in:title`;
  const search = `repo:${repository} sort:updated-desc ${words}`;
  return (await searchContent(github, search, {first: 30})).nodes.map(
    toCompletion,
  );
}
