import {randomUUID} from 'node:crypto';
import {writeReceipt} from '../../../dev/billing/receipt';
import {startGitHub} from '../../../dev/github';
import {DAY, MINUTE} from '../../../dev/github/world/time';
import {startLocalService} from '../../../dev/service/localService';
import {createScratchDatabase} from '../../../dev/service/scratchDatabase';
import {createLog} from '../../../server/log';
import {takeTurn} from '../../../server/worker/turn';
import {ROUTES} from '../../../src/api/automation/contract';
import {WRITE_PAUSE_MS} from '../../../src/api/github/transport/batch';
import {stopAfterTest} from '../running';

export const EVERY_EVENT = {
  opened: 'Started',
  ready_for_review: 'In review',
  review_approved: 'Approved',
  merged: 'Shipped',
  closed: 'Parked',
};
const STATUSES = ['Todo', 'Doing', 'Done', ...Object.values(EVERY_EVENT)];

let database;
beforeAll(async () => {
  database = await createScratchDatabase();
});
afterAll(() => database?.drop());

export const databaseUrl = () => database.url;

/** The rows of each of the service's tables that has any. */
export async function rowsByTable(client) {
  const tables = await client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const entries = [];
  for (const {tablename} of tables.rows) {
    entries.push([tablename, (await client.query(`table ${tablename}`)).rows]);
  }
  return Object.fromEntries(entries.filter(([, rows]) => rows.length > 0));
}

/** Someone with a phone token, a repository and a personal project. */
function addPerson({github, service}, login) {
  const user = login === 'mira' ? github.viewer : github.addUser(login);
  const repository = github.addRepository(`${login}/lamp`, {
    roles: {reviewer: 'WRITE'},
  });
  const project = github.addProject({
    owner: user,
    title: `Lamps of ${login}`,
    statuses: STATUSES,
  });
  const {accessToken: token} = github.issueToken({login, expiresIn: null});

  const person = {
    id: user.databaseId,
    token,
    repository,
    project,

    async call(name, body, headers = {Authorization: `Bearer ${token}`}) {
      const reply = await fetch(service.url + ROUTES[name].path, {
        method: ROUTES[name].method,
        headers: {'Content-Type': 'application/json', ...headers},
        body: typeof body === 'string' ? body : JSON.stringify(body),
      });
      return {status: reply.status, body: await reply.json()};
    },
    status: async () => (await person.call('getStatus')).body,

    async subscribe({id = randomUUID(), lasting = 30 * DAY} = {}) {
      const receipt = writeReceipt({id, expiresAt: github.now() + lasting});
      return {id, receipt, ...(await person.call('redeemReceipt', {receipt}))};
    },

    async callbackUrl(consent = {login}) {
      const {body} = await person.call('connect');
      return github.authorize(body.authorizeUrl, consent);
    },
    connect: async consent => fetch(await person.callbackUrl(consent)),

    rulesFor: (statuses, target = project) =>
      Object.entries(statuses).map(([event, name]) => ({
        projectId: target.id,
        event,
        statusOptionId: github
          .field(target, 'Status')
          .options.find(option => option.name === name).id,
      })),
    map: (...mapping) =>
      person.call('putRules', {rules: person.rulesFor(...mapping)}),

    async automate(statuses = EVERY_EVENT, purchase = {}) {
      await person.subscribe(purchase);
      await person.connect();
      expect((await person.map(statuses)).status).toBe(200);
    },

    addIssue(title = 'Trim the wick', within = repository) {
      const issue = github.addIssue(within, {title, author: user});
      const item = github.addItem(project, issue, {Status: 'Todo'}, user);
      return {
        issue,
        item,
        status: () => github.fieldValue(item, 'Status'),
        openPull: seed =>
          github.addPullRequest(within, {
            title: `Fix: ${title}`,
            author: user,
            closes: [issue],
            ...seed,
          }),
      };
    },
  };
  return person;
}

/** The real service on an emptied database and the stand-in's clock. No worker runs by itself. */
export async function setUpService(parts = {}) {
  const github = stopAfterTest(await startGitHub({sample: false}));
  github.addUser('reviewer');
  const logged = [];
  const startProcess = async () =>
    stopAfterTest(
      await startLocalService({
        databaseUrl: database.url,
        githubUrl: github.url,
        now: github.now,
        log: createLog('debug', {write: line => logged.push(line)}),
        ...parts,
      }),
    );
  const service = await startProcess();
  const query = async text =>
    (await service.context.db.$client.query(text)).rows;
  await query('truncate entitlements, authorizations, links cascade');
  const mira = addPerson({github, service}, 'mira');
  const writes = () => github.requestsFor('updateProjectV2ItemFieldValue');

  /** Lets time pass, then does what a worker would, skipping the pause after each write. */
  async function turnAfter(ms = MINUTE, person = mira) {
    const writeCount = writes().length;
    github.advance(ms);
    await takeTurn(service.context, person.id);
    if (writes().length > writeCount) {
      await turnAfter(WRITE_PAUSE_MS, person);
    }
  }

  return {
    github,
    service,
    logged,
    mira,
    query,
    startProcess,
    addPerson: login => addPerson({github, service}, login),
    writes,
    turnAfter,
    stored: () => rowsByTable(service.context.db.$client),
  };
}
