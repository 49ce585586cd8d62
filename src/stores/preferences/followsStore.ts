import {useShallow} from 'zustand/react/shallow';
import {sortedByName} from '../../domain/text';
import type {FollowedProject} from '../../domain/preferences';
import {FOLLOWS_FORMAT} from '../../storage/preferences';
import type {Account} from '../scope';
import {defineAccountPreference} from './preference';

export const useFollows = defineAccountPreference(FOLLOWS_FORMAT);

const idsIn = (follows: Record<string, FollowedProject>) =>
  sortedByName(Object.values(follows), it => it.followedAt).map(
    it => it.projectId,
  );

/** In the order they were followed. */
export const useFollowedIds = (): string[] =>
  useFollows(useShallow(({values}) => idsIn(values)));

export async function followedIdsOf(account: Account): Promise<string[]> {
  const follows = useFollows.of(account);
  await follows.getState().whenLoaded;
  return idsIn(follows.getState().values);
}

export const useIsFollowed = (projectId: string): boolean =>
  useFollows(({values}) => projectId in values);

export function setFollowed(
  account: Account,
  projectId: string,
  isFollowed: boolean,
) {
  const follow = {projectId, followedAt: new Date().toISOString()};
  const {save} = useFollows.of(account).getState();
  return save(projectId, isFollowed ? follow : undefined);
}
