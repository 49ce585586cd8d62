import pLimit from 'p-limit';
import {fetchReadableIds} from '../../api/github/project/project';
import type {Failure} from '../../domain/failure';
import {outcomeOf, valueOrThrow} from '../../domain/outcome';
import {
  FOLLOWS_FORMAT,
  forDevice,
  SAVED_VIEWS_FORMAT,
} from '../../storage/preferences';
import {
  openVersionedStore,
  type StoreFormat,
} from '../../storage/versionedStore';
import {onResume} from '../deviceStore';
import {defineAccountStore, onEnd, type Account} from '../scope';
import {toastsOf} from '../toastStore';
import {useFollows} from './followsStore';
import type {Preference} from './preference';
import {useSavedViews} from './savedViewsStore';

/** The entries of one kind that no account owns yet, and the way to hand one over. */
async function readUnclaimed<Value>(
  {app}: Account,
  format: StoreFormat<Value>,
  own: {getState(): Preference<Value>},
) {
  const store = openVersionedStore(
    app.services.keyValueStore,
    forDevice(format),
  );
  const {values, failure} = await store.readAll();
  if (failure?.facts.code === 'unread') {
    throw failure;
  }
  if (failure) {
    toastsOf(app).showFailure(failure);
  }
  return {
    values: [...values.values()],
    /** Each is copied before it is removed, so a kill halfway loses nothing. */
    async claim(isOwn: (value: Value) => boolean) {
      await own.getState().whenLoaded;
      for (const [key, value] of values) {
        if (isOwn(value)) {
          const {save, values: owned} = own.getState();
          valueOrThrow(await save(key, owned[key] ?? value));
          await store.write(key, undefined);
        }
      }
    },
  };
}

async function claimReadable(account: Account): Promise<void> {
  const [follows, views] = await Promise.all([
    readUnclaimed(account, FOLLOWS_FORMAT, useFollows.of(account)),
    readUnclaimed(account, SAVED_VIEWS_FORMAT, useSavedViews.of(account)),
  ]);
  const followedIds = follows.values.map(({projectId}) => projectId);
  const viewedIds = views.values.flatMap(({scope}) =>
    scope.kind === 'project' ? scope.projectId : [],
  );
  const readableIds = await fetchReadableIds(account.github, [
    ...new Set([...followedIds, ...viewedIds]),
  ]);
  const canRead = (projectId: string) => readableIds.includes(projectId);
  const getsFollowed = followedIds.length === 0 || followedIds.some(canRead);

  // Views first: once the follows are gone, nothing says whose a view of Followed is.
  await views.claim(({scope}) =>
    scope.kind === 'project' ? canRead(scope.projectId) : getsFollowed,
  );
  await follows.claim(({projectId}) => canRead(projectId));
}

interface ClaimState {
  isClaiming: boolean;
  failure?: Failure;
  claim(): Promise<void>;
}

/**
 * Version 1.0.0 kept follows and saved views for the whole device. Each waits,
 * unseen, for the first account that can read its project.
 */
export const useClaim = defineAccountStore<ClaimState>(
  account => (set, get) => {
    const inTurn = pLimit(1);
    onEnd(
      account,
      onResume(account.app, () => get().failure && get().claim()),
    );
    return {
      isClaiming: false,
      claim: () =>
        inTurn(async () => {
          if (account.access.readProjects) {
            set({isClaiming: true, failure: undefined});
            const outcome = await outcomeOf(claimReadable(account));
            set({
              isClaiming: false,
              failure: outcome.ok ? undefined : outcome.failure,
            });
          }
        }),
    };
  },
);
