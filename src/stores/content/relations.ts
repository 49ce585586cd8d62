import {fetchRelations} from '../../api/github/content/relations';
import type {Relation, Relations} from '../../domain/content/detail';
import {defineResource, loaderOf} from '../resource';
import type {Account} from '../scope';

/** What an issue or pull request is tied to, by its id. */
export const relations = defineResource<string, Relations>({
  name: 'relations',
  holds: related => ({contentIds: Object.values(related).flat()}),
  async fetch(contentId, {github, put}) {
    const lists = await fetchRelations(github, contentId);
    put({contents: lists.flatMap(({contents}) => contents)});
    return Object.fromEntries(
      lists.map(({relation, contents}) => [
        relation,
        contents.map(({id}) => id),
      ]),
    );
  },
});

/** Shows a confirmed change of one of a content's lists, if those were ever read. */
export const storeRelated = (
  account: Account,
  contentId: string,
  relation: Relation,
  change: (ids: string[]) => string[],
) =>
  loaderOf(account, relations, contentId).update(known => ({
    ...known,
    [relation]: change(known[relation] ?? []),
  }));
