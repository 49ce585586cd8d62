import type {Content} from '../../../domain/content';
import {ownerAndName} from '../../../domain/content/repositories';
import {literalWords} from '../../../domain/content/searchQuery';
import type {Completion, Sign} from '../../../domain/conversation/completion';
import {readNumberInRepository, searchContent} from '../content/search';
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

const toCompletion = (topic: Content): Completion => ({
  value: String(topic.number),
  detail: topic.title,
});

/** The best few people or issues for what was typed after @ or #. */
export async function readCompletions(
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
    const found = await readNumberInRepository(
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
