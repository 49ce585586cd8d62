import {useEffect, useMemo, useState} from 'react';
import {fetchNumberInRepository} from '../../api/github/search/search';
import {required} from '../../api/github/transport/answer';
import type {Content} from '../../domain/content';
import {refersTo, type Reference} from '../../domain/content/reference';
import {referenceWordOf} from '../../domain/search/searchText';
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

/** The id behind "owner/name#12", from memory, or else from the cache or GitHub. */
export function useNumberedContent(reference?: Numbered): LiveResource<string> {
  const account = useAccount();
  const {contents} = recordsOf(account);
  const repository = reference?.repository.toLowerCase();
  const number = reference?.number;
  const key = useMemo(
    () => (repository && number ? {repository, number} : undefined),
    [repository, number],
  );
  const heldId = useMemo(
    () =>
      key && [...contents.values()].find(content => refersTo(key, content))?.id,
    [contents, key],
  );

  const [cached, setCached] = useState<Content>();
  useEffect(() => {
    if (key && !heldId) {
      account.cache
        .searchContents([referenceWordOf(key)], 1)
        .then(([content]) => setCached(content));
    }
  }, [account, key, heldId]);

  const lookup = useResource(numberedContent, heldId ? undefined : key);
  const cachedId =
    key && cached && refersTo(key, cached) ? cached.id : undefined;
  return {...lookup, data: heldId ?? lookup.data ?? cachedId};
}
