import pLimit from 'p-limit';
import * as v from 'valibot';
import {Failure} from '../domain/failure';
import type {Services} from '../native/services';
import {FIRST_CACHE_FILE} from './cacheFiles';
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
// Names a session that a sign-out failed to take out of the secret.
const SIGNED_OUT_MARK = 'signedOut/';

const everySession = {
  webUrl: v.string(),
  createdAt: v.string(),
  cacheFile: v.string(),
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

const SessionsSchema = v.object({
  sessions: v.array(SessionSchema),
  /** The account that opens at launch. */
  currentKey: v.optional(v.string()),
});

export type Sessions = v.InferOutput<typeof SessionsSchema>;

export const accountKeyOf = ({
  webUrl,
  viewer,
}: Pick<Session, 'webUrl' | 'viewer'>): string => `${webUrl} ${viewer.id}`;

const SESSIONS_FORMAT: Format<Sessions> = {
  schema: SessionsSchema,
  migrations: {
    2: migrateFrom(
      v.looseObject({webUrl: everySession.webUrl, viewer: everySession.viewer}),
      only => ({
        sessions: [{...only, tokenKind: 'oauth', cacheFile: FIRST_CACHE_FILE}],
        currentKey: accountKeyOf(only),
      }),
    ),
  },
};

const Secret = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({format: v.number()}),
);

function parseSessions(text: string | null): Sessions {
  const {success, output} = v.safeParse(Secret, text);
  const decoded =
    success && decode(SESSIONS_FORMAT, {version: output.format, value: output});
  if (decoded === 'newer') {
    // Reading it as "no session" would sign out, and so erase it.
    throw storageFailure('newer');
  }
  return typeof decoded === 'object' ? decoded.value : {sessions: []};
}

/** The sessions in secure storage. Each call rejects while that is locked. */
export function createSessionVault({
  secureStore,
  keyValueStore,
}: Pick<Services, 'secureStore' | 'keyValueStore'>) {
  const limit = pLimit(1);
  const inTurn = <Result>(work: () => Promise<Result>) =>
    limit(work).catch(() => {
      throw new Failure('storage', 'Unlock the device and try again.');
    });

  const markOf = (session: Session) => SIGNED_OUT_MARK + accountKeyOf(session);

  async function write(all: Sessions): Promise<void> {
    if (all.sessions.length === 0) {
      await Promise.all([
        keyValueStore.removeItem(SIGNED_IN_MARK),
        secureStore.clear(),
      ]);
      return;
    }
    await secureStore.write(
      JSON.stringify({...all, format: versionOf(SESSIONS_FORMAT)}),
    );
    await keyValueStore.setItem(SIGNED_IN_MARK, 'true');
  }

  async function withoutLeftovers(all: Sessions): Promise<Sessions> {
    const marks = await Promise.all(
      all.sessions.map(session => keyValueStore.getItem(markOf(session))),
    );
    const sessions = all.sessions.filter(
      ({createdAt}, index) => createdAt !== marks[index],
    );
    if (sessions.length < all.sessions.length) {
      await write({...all, sessions}).catch(() => {});
    }
    return {...all, sessions};
  }

  return {
    async read(): Promise<Sessions> {
      const all = parseSessions(
        await inTurn(async () =>
          (await keyValueStore.getItem(SIGNED_IN_MARK))
            ? secureStore.read()
            : null,
        ),
      );
      return inTurn(() => withoutLeftovers(all));
    },

    write: (all: Sessions) => inTurn(() => write(all)),

    /** Keeps the next launch from opening a session that is still in the secret. */
    markSignedOut: (session: Session) =>
      inTurn(() => keyValueStore.setItem(markOf(session), session.createdAt)),
  };
}
