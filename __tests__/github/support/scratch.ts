import {randomBytes} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import {fetchScopes} from '../../../src/api/github/auth/viewer';
import {connect} from './host';
import {makersFor} from './makers';

const SETTING = `query ScratchSetting($owner: String!, $name: String!) {
  viewer { id login }
  repository(owner: $owner, name: $name) {
    id nameWithOwner isInOrganization viewerPermission
    owner { id login }
    defaultBranchRef { target { oid } }
  }
}`;

async function undoAll(steps) {
  const leftOver = [];
  for (const {what, undo} of steps.toReversed()) {
    await undo().catch(error => leftOver.push(`${what}: ${error.message}`));
  }
  if (leftOver.length > 0) {
    throw new Error(`Remove these by hand.\n${leftOver.join('\n')}`);
  }
}

/** A host for one test file. What the file makes through it is removed at the end. */
export function setUpScratch({standInScopes = []} = {}) {
  const cleanUps = [];
  let host;
  const scratch = {
    /** One word, so that search finds it and nothing else. */
    uniqueName: () => `lanewaytest${randomBytes(5).toString('hex')}`,

    /** Waits out workflows and late stamps, into a later second. */
    letSettle: () => pause(host.settleMs),

    readsOrganizations: async () =>
      (await fetchScopes(scratch.github)).some(scope => scope.endsWith(':org')),

    afterwards: (what, undo) => cleanUps.push({what, undo}),

    /** For a mutation that the app doesn't have. Gives its payload. */
    async mutate(name, input, selection = 'clientMutationId') {
      const type = `${name[0].toUpperCase()}${name.slice(1)}Input`;
      const text = `mutation Scratch($input: ${type}!) { ${name}(input: $input) { ${selection} } }`;
      return (await scratch.github.mutate(text, {input}))[name];
    },
  };

  beforeAll(async () => {
    host = await connect(standInScopes);
    const {data} = await host.github.query(SETTING, host.address);
    if (
      data.repository?.viewerPermission !== 'ADMIN' ||
      !data.repository.defaultBranchRef
    ) {
      throw new Error(
        'The scratch repository needs a first commit, and the token’s owner as an admin.',
      );
    }
    Object.assign(scratch, data, {github: host.github});
    Object.assign(scratch, makersFor(scratch));
  });

  afterAll(() => undoAll(cleanUps).finally(() => host?.stop?.()));

  return scratch;
}
