import {useEffect} from 'react';
import type {Entry} from '../../domain/project';
import {isBlocked} from '../../domain/projectItem/attention';
import {watchRow} from '../resource';
import {useAccount} from '../scope';

const MOST_REREAD = 100;

/** A blocker can go without a timestamp, so items that are counted as blocked are reread like rows in view. */
export function useCurrentBlockers(entries: Entry[]): void {
  const account = useAccount();
  useEffect(() => {
    const stops = entries
      .filter(isBlocked)
      .slice(0, MOST_REREAD)
      .map(({item}) => watchRow(account, item));
    return () => stops.forEach(stop => stop());
  }, [account, entries]);
}
