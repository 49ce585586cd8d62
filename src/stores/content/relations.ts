import {fetchRelations} from '../../api/github/content/relations';
import type {Relation, Relations} from '../../domain/content/detail';
import {recordsOf} from '../records/recordStore';
import {defineResource, loaderOf} from '../resource';
import type {Account} from '../scope';
import {contentDetail} from './contentDetail';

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

/** Rereads a parent's progress, and its list too if the count shows that a colleague changed it. */
export async function rereadParent(account: Account, parentId: string) {
  await loaderOf(account, contentDetail, parentId).load('changed');
  const lists = loaderOf(account, relations, parentId);
  const listed = lists.state().data?.subIssues;
  const total = recordsOf(account).contents.get(parentId)?.subIssues?.total;
  if (listed && listed.length !== (total ?? 0)) {
    await lists.load('changed');
  }
}
