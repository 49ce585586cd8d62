import pLimit from 'p-limit';
import * as v from 'valibot';
import {Failure} from '../domain/failure';
import type {Services} from '../native/services';
import {
  decode,
  migrateFrom,
  storageFailure,
  versionOf,
  type Format,
} from './format';

// iOS keeps the keychain after an uninstall, but not this mark. A secret
// without it is a leftover, also one that a sign-out failed to clear.
const SIGNED_IN_MARK = 'signedIn';

const everySession = {
  webUrl: v.string(),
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
};

const SessionSchema = v.variant('tokenKind', [
  v.object({
    ...everySession,
    tokenKind: v.literal('oauth'),
    clientId: v.string(),
  }),
  v.object({...everySession, tokenKind: v.literal('personal')}),
]);

export type Session = v.InferOutput<typeof SessionSchema>;

const SESSION_FORMAT: Format<Session> = {
  schema: SessionSchema,
  migrations: {
    2: migrateFrom(v.looseObject({}), old => ({...old, tokenKind: 'oauth'})),
  },
};

const StoredSession = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({format: v.number()}),
);

function parseSession(text: string | null): Session | undefined {
  const {success, output} = v.safeParse(StoredSession, text);
  const decoded =
    success && decode(SESSION_FORMAT, {version: output.format, value: output});
  if (decoded === 'newer') {
    // Reading it as "no session" would sign out, and so erase it.
    throw storageFailure('newer');
  }
  return typeof decoded === 'object' ? decoded.value : undefined;
}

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
      inTurn(async () =>
        (await keyValueStore.getItem(SIGNED_IN_MARK))
          ? secureStore.read()
          : null,
      ).then(parseSession),

    write: (session: Session) =>
      inTurn(async () => {
        await secureStore.write(
          JSON.stringify({...session, format: versionOf(SESSION_FORMAT)}),
        );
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
