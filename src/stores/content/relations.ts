import {fetchRelations} from '../../api/github/content/relations';
import type {Relations} from '../../domain/content/detail';
import {defineResource} from '../resource';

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
