import {parseArgs} from 'node:util';
import moment from 'moment';
import * as v from 'valibot';
import {httpFailure} from '../src/api/github/transport/failures';
import {hostAt} from '../src/api/github/transport/host';
import {send} from '../src/api/http';
import {toFailure} from '../src/domain/failure';
import {failureLine} from '../src/domain/failureText';
import {runCommand} from './command';
import {openDatabase} from './db/database';
import {grantByOperator, revokeByOperator} from './entitlements';
import {migrateDatabase} from './migrate';

const USAGE = `Usage: npm run operator -- <command>, or in a build: node operator.cjs <command>
  grant <login | id:123> [--until YYYY-MM-DD]
  revoke <login | id:123>
  list`;

const account = v.object({id: v.number()});

async function lookUpUser(githubUrl: string, who: string): Promise<number> {
  const id = /^id:(\d{1,15})$/i.exec(who)?.[1];
  if (id) {
    return Number(id);
  }
  const login = encodeURIComponent(who.replace(/^@/, ''));
  try {
    const url = `${hostAt(githubUrl).restUrl}/users/${login}`;
    const reply = await send({method: 'GET', url});
    if (reply.status !== 200) {
      throw httpFailure(reply);
    }
    return v.parse(account, reply.body).id;
  } catch (error) {
    const failure = toFailure(error);
    throw new Error(
      failure.kind === 'notFound'
        ? `GitHub has no user “${who}”.`
        : `“${who}” could not be looked up; id:123 needs no look-up. ${failureLine(failure)}`,
    );
  }
}

/** A grant lasts through the named day, in UTC. */
function endOfDay(day: string): Date {
  const end = moment.utc(day.trim(), 'YYYY-MM-DD', true).endOf('day');
  if (!end.isAfter()) {
    throw new Error('--until takes today or a later day, as YYYY-MM-DD.');
  }
  return end.toDate();
}

const describeEnd = (end: Date | null) =>
  end ? `until ${end.toISOString()}` : 'without an end';

runCommand(async settings => {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {until: {type: 'string'}},
  });
  const [command, who, surplus] = positionals.map(word => word.trim());
  const userIdOf = (name: string) =>
    lookUpUser(settings.LANEWAY_GITHUB_URL, name);

  await migrateDatabase(settings.DATABASE_URL);
  const db = openDatabase(settings.DATABASE_URL, () => {});
  const storage = {db, now: Date.now};

  if (command === 'grant' && who && !surplus) {
    const end = values.until === undefined ? null : endOfDay(values.until);
    const userId = await userIdOf(who);
    await grantByOperator(storage, userId, end);
    console.log(`${who} (id:${userId}) has automation ${describeEnd(end)}.`);
  } else if (command === 'revoke' && who && !surplus) {
    if (!(await revokeByOperator(storage, await userIdOf(who)))) {
      throw new Error(`${who} has no grant.`);
    }
    console.log(`The grant of ${who} is revoked.`);
  } else if (command === 'list' && !who) {
    for (const row of await db.query.entitlements.findMany()) {
      const source = row.sealedReceipt ? 'purchase' : 'grant';
      console.log(`id:${row.userId}\t${source}\t${describeEnd(row.expiresAt)}`);
    }
  } else {
    throw new Error(USAGE);
  }
  await db.$client.end();
});
