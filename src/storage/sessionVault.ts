import pLimit from 'p-limit';
import * as v from 'valibot';
import {Failure} from '../domain/failure';
import type {Services} from '../native/services';

// iOS keeps the keychain after an uninstall, but not this mark. A secret
// without it is a leftover, also one that a sign-out failed to clear.
const SIGNED_IN_MARK = 'signedIn';

const SessionSchema = v.object({
  format: v.literal(1),
  webUrl: v.string(),
  clientId: v.string(),
  createdAt: v.string(),
  viewer: v.object({
    id: v.string(),
    login: v.string(),
    avatarUrl: v.optional(v.string()),
  }),
  grant: v.object({
    accessToken: v.string(),
    scopes: v.array(v.string()),
    refreshToken: v.optional(v.string()),
    expiresAt: v.optional(v.number()),
  }),
});

const StoredSession = v.pipe(v.string(), v.parseJson(), SessionSchema);

export type Session = Omit<v.InferOutput<typeof SessionSchema>, 'format'>;

/** The session in secure storage. Each call rejects while that is locked. */
export function createSessionVault({
  secureStore,
  keyValueStore,
}: Pick<Services, 'secureStore' | 'keyValueStore'>) {
  const limit = pLimit(1);
  const inTurn = <Result>(work: () => Promise<Result>) =>
    limit(work).catch(() => {
      throw new Failure('storage', 'Unlock the device and try again.');
    });

  return {
    read: () =>
      inTurn(async (): Promise<Session | undefined> => {
        if (!(await keyValueStore.getItem(SIGNED_IN_MARK))) {
          return undefined;
        }
        const parsed = v.safeParse(StoredSession, await secureStore.read());
        return parsed.success ? parsed.output : undefined;
      }),

    write: (session: Session) =>
      inTurn(async () => {
        await secureStore.write(JSON.stringify({format: 1, ...session}));
        await keyValueStore.setItem(SIGNED_IN_MARK, 'true');
      }),

    clear: () =>
      inTurn(async () => {
        await Promise.all([
          keyValueStore.removeItem(SIGNED_IN_MARK),
          secureStore.clear(),
        ]);
      }),
  };
}
