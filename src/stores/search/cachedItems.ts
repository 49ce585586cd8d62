import {useEffect, useState} from 'react';
import type {Content} from '../../domain/content';
import {parseReference} from '../../domain/content/reference';
import {lastOfEach} from '../../domain/lists';
import {referenceWordOf, searchWordsOf} from '../../domain/search/searchText';
import {useAccount, type Account} from '../scope';
import {recentItems} from './recentItems';

export const MAX_CACHED_MATCHES = 30;
const MATCHES_NOTHING = '\n\n';

/** The cached items with that number, then the newest with those words. No text gives recent ones. */
export async function findCachedItems(
  account: Account,
  text: string,
): Promise<Content[]> {
  const words = searchWordsOf(text);
  if (words.length === 0) {
    return recentItems(account);
  }
  const search = (wanted: string[]) =>
    account.cache.searchContents(wanted, MAX_CACHED_MATCHES);
  const reference = parseReference(text, account.webUrl);
  // Bare digits can be a word too, as in "404".
  const isText = !reference || /^\d+$/.test(words.join());
  const found = await Promise.all([
    reference ? search([referenceWordOf(reference)]) : [],
    isText ? search(words) : [],
  ]);
  return lastOfEach(found.flat(), ({id}) => id).slice(0, MAX_CACHED_MATCHES);
}

export interface CachedItems {
  /** The text that was searched for, which trails the search box by a moment. */
  text: string;
  contents: Content[];
}

/** The matches stay out of the record store, so that searching holds nothing in memory. */
export function useCachedItems(text: string): CachedItems | undefined {
  const account = useAccount();
  const [found, setFound] = useState<CachedItems>();
  useEffect(() => {
    let isWanted = true;
    findCachedItems(account, text).then(
      contents => isWanted && setFound({text, contents}),
    );
    return () => {
      isWanted = false;
    };
  }, [account, text]);
  // Brings the whole index in from the disk before a keystroke needs it.
  useEffect(() => {
    account.cache.searchContents([MATCHES_NOTHING], 1);
  }, [account]);
  return found;
}
