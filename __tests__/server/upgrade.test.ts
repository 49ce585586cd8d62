import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Client} from 'pg';
import {writeReceipt} from '../../dev/billing/receipt';
import {DEFAULT_WORKFLOWS} from '../../dev/github';
import {DAY} from '../../dev/github/world/time';
import {startLocalService} from '../../dev/service/localService';
import {createScratchDatabase} from '../../dev/service/scratchDatabase';
import {credentialsOf} from '../../server/github/credentials';
import {findLink} from '../../server/links';
import {migrateDatabase, MIGRATIONS_FOLDER} from '../../server/migrate';
import journal from '../../server/migrations/meta/_journal.json';
import {statusOf} from '../../server/status';
import {stopAfterTest} from '../support/app';
import {rowsByTable, setUpService} from '../support/service';
import {releasedClient} from './released/client';

async function databaseOfFirstRelease() {
  const {url, drop} = await createScratchDatabase();
  stopAfterTest({stop: drop});
  const folder = mkdtempSync(path.join(tmpdir(), 'laneway-migrations-'));
  cpSync(MIGRATIONS_FOLDER, folder, {recursive: true});
  writeFileSync(
    path.join(folder, 'meta/_journal.json'),
    JSON.stringify({...journal, entries: journal.entries.slice(0, 1)}),
  );
  await migrateDatabase(url, folder);
  rmSync(folder, {recursive: true});

  const client = new Client(url);
  await client.connect();
  stopAfterTest({stop: () => client.end()});
  await client.query(
    readFileSync(path.join(__dirname, 'released/rows.sql'), 'utf8'),
  );
  return {url, stored: () => rowsByTable(client)};
}

test('the database of 1.0.0 opens whole', async () => {
  const {url, stored} = await databaseOfFirstRelease();
  const before = await stored();
  const [{sweep, ...watch}] = before.watches;
  const {glancedAt, ...progress} = sweep;

  const {context} = stopAfterTest(
    await startLocalService({
      databaseUrl: url,
      githubUrl: 'https://github.test',
    }),
  );

  expect(Object.keys(before)).toHaveLength(7);
  expect(await stored()).toMatchObject({
    ...before,
    watches: [{...watch, sweep: {...progress, openPullsReadAt: glancedAt}}],
  });
  const link = await findLink(context, 1001);
  expect(await credentialsOf(context, link).accessToken()).toMatch(/^gho_/);
  expect(await statusOf(context, link.userId)).toMatchObject({
    connected: true,
    entitlement: {automation: true},
    recentEvents: [{itemTitle: 'Trim the wick', outcome: 'moved'}],
  });
});

test('the app of 1.0.0 goes from purchase to Disconnect, and lists only real moves', async () => {
  const {github, service, mira, turnAfter} = await setUpService();
  const call = releasedClient(service.url, mira.token);
  await expect(call('POST /v1/connect')).rejects.toMatchObject({
    response: {
      status: 402,
      data: {error: 'not_entitled', message: expect.any(String)},
    },
  });
  const receipt = writeReceipt({id: 'one', expiresAt: github.now() + DAY});
  await call('POST /v1/entitlement', {receipt});
  expect((await call('GET /v1/entitlement')).automation).toBe(true);
  await fetch(github.authorize((await call('POST /v1/connect')).authorizeUrl));
  const rules = mira.rulesFor({opened: 'Started', merged: 'Done'});
  await call('PUT /v1/rules', {rules});
  expect(await call('GET /v1/rules')).toEqual({rules});

  mira.project.enabledWorkflows = DEFAULT_WORKFLOWS;
  const pull = mira.addIssue().openPull();
  await turnAfter();
  github.merge(pull);
  await turnAfter();

  const [merge] = (await mira.status()).recentEvents;
  expect(merge.outcome).toBe('already_there');
  expect(await call('GET /v1/status')).toMatchObject({
    recentMoves: [{event: 'opened', statusName: 'Started'}],
    lastAppliedAt: merge.appliedAt,
  });
  expect((await call('POST /v1/disconnect')).connected).toBe(false);
});
