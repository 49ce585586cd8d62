import {useMemo} from 'react';
import {fetchNumberInRepository} from '../../api/github/search/search';
import {required} from '../../api/github/transport/answer';
import {refersTo, type Reference} from '../../domain/content/reference';
import {recordsOf} from '../records/recordStore';
import {defineResource, useResource, type LiveResource} from '../resource';
import {useAccount} from '../scope';

type Numbered = Required<Reference>;

const numberedContent = defineResource<Numbered, string>({
  name: 'numberedContent',
  staleAfterMs: Infinity,
  holds: contentId => ({contentIds: [contentId]}),
  async fetch({repository, number}, {github, put}) {
    const contents = await fetchNumberInRepository(github, repository, number);
    put({contents});
    return required(contents[0]).id;
  },
});

/** The id behind "owner/name#12". GitHub is asked only if no row in memory has it. */
export function useNumberedContent(reference?: Numbered): LiveResource<string> {
  const {contents} = recordsOf(useAccount());
  const repository = reference?.repository.toLowerCase();
  const number = reference?.number;
  const knownId = useMemo(
    () =>
      repository && number
        ? [...contents.values()].find(content =>
            refersTo({repository, number}, content),
          )?.id
        : undefined,
    [contents, repository, number],
  );
  const lookup = useResource(
    numberedContent,
    repository && number && !knownId ? {repository, number} : undefined,
  );
  return knownId ? {...lookup, data: knownId} : lookup;
}
