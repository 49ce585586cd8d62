import {setUpService} from '../support/service';

test('rules need a link', async () => {
  const {mira} = await setUpService();
  expect((await mira.map({merged: 'Done'})).body.error).toBe('not_connected');
});

test('a refused list changes nothing', async () => {
  const {github, mira} = await setUpService();
  await mira.automate({merged: 'Shipped'});
  const [rule] = mira.rulesFor({merged: 'Shipped'});
  const shared = github.addProject({
    owner: github.addOrganization('guild'),
    title: 'Shared',
  });
  const phase = github.addField(mira.project, {
    name: 'Phase',
    type: 'SINGLE_SELECT',
    options: ['Late'],
  });
  const crowd = Array.from({length: 21}, (_, index) => ({
    ...rule,
    projectId: `PVT_${index}`,
  }));

  for (const [rules, reason] of [
    [mira.rulesFor({merged: 'Done'}, shared), /own personal projects/],
    [[{...rule, projectId: 'PVT_gone'}], /own personal projects/],
    [[{...rule, projectId: mira.repository.id}], /own personal projects/],
    [[{...rule, statusOptionId: phase.options[0].id}], /no such status/],
    [[{...rule, event: 'pushed'}], /pushed/],
    [[{...rule, projectId: 'a\u0000b'}], /not a GitHub id/],
    [[rule, rule], /only one status/],
    [crowd, /At most 20 projects/],
  ]) {
    expect((await mira.call('putRules', {rules})).body.message).toMatch(reason);
  }
  expect((await mira.call('getRules')).body.rules).toEqual([rule]);
});

test('a deleted option flags its rule and holds up no other', async () => {
  const {github, mira, turnAfter, writes} = await setUpService();
  const mapping = {opened: 'Started', closed: 'Parked'};
  await mira.automate(mapping);
  const stale = mira.rulesFor(mapping);
  const [abandoned, begun] = [mira.addIssue('One'), mira.addIssue('Two')];
  github.deleteOption(mira.project, 'Status', 'Parked');
  github.close(abandoned.openPull());
  begun.openPull();
  await turnAfter();

  expect([abandoned.status(), begun.status()]).toEqual(['Todo', 'Started']);
  expect(writes()).toHaveLength(1);
  expect((await mira.status()).problems).toEqual([
    {kind: 'option_deleted', projectId: mira.project.id, event: 'closed'},
  ]);

  const rules = [...stale, ...mira.rulesFor({merged: 'Done'})];
  expect((await mira.call('putRules', {rules})).status).toBe(200);
  await mira.map({closed: 'Doing'});
  expect((await mira.status()).problems).toEqual([]);
});

test('a deleted project shows until its rules are removed', async () => {
  const {github, mira, turnAfter} = await setUpService();
  await mira.automate();
  github.deleteProject(mira.project);
  await turnAfter();
  expect((await mira.status()).problems).toEqual([
    {kind: 'project_unavailable', projectId: mira.project.id},
  ]);
  await mira.call('putRules', {rules: []});
  expect((await mira.status()).problems).toEqual([]);
});

const RESTRICTED = {kind: 'organization_restricted', organization: 'guild'};

test.each([
  [{restrictedApps: ['automation']}, RESTRICTED],
  [{isIpRestricted: true}, {...RESTRICTED, byIpAllowList: true}],
  [{samlRequired: true}, {kind: 'single_sign_on'}],
])(
  'an organization with %j shows until that is lifted',
  async (policy, problem) => {
    const {github, mira, turnAfter} = await setUpService();
    const guild = Object.assign(github.addOrganization('guild'), policy);
    await mira.automate();
    const hidden = mira.addIssue('Theirs', github.addRepository('guild/kiln'));
    const own = mira.addIssue('Mine');
    hidden.openPull();
    own.openPull();
    await turnAfter();
    expect([hidden.status(), own.status()]).toEqual(['Todo', 'Started']);
    expect((await mira.status()).problems).toMatchObject([problem]);

    Object.assign(guild, {
      restrictedApps: [],
      isIpRestricted: false,
      samlRequired: false,
    });
    await turnAfter();
    expect(hidden.status()).toBe('Started');
    expect((await mira.status()).problems).toEqual([]);
  },
);

test('an allow list that refuses the whole sweep shows too', async () => {
  const {github, mira, turnAfter} = await setUpService();
  await mira.automate();
  github.fail('AutomationSweep', {
    status: 403,
    body: {message: 'The enterprise has an IP allow list enabled.'},
  });
  await turnAfter();
  expect((await mira.status()).problems).toMatchObject([{byIpAllowList: true}]);

  await turnAfter();
  expect((await mira.status()).problems).toEqual([]);
});

test('connecting replays no history and spends nothing on it', async () => {
  const {github, mira, turnAfter, writes} = await setUpService();
  const open = mira.addIssue('Open').openPull();
  github.merge(mira.addIssue('Merged').openPull());
  github.advance(2000);
  await mira.automate();
  await turnAfter();
  expect(github.requestsFor('AutomationItem')).toEqual([]);

  github.addComment(open, 'Any news?');
  await turnAfter();
  expect(writes()).toEqual([]);
});

test('a new rule replays nothing, and saving it costs a kept rule no event', async () => {
  const {github, mira, turnAfter} = await setUpService();
  await mira.automate({merged: 'Shipped'});
  const [opened, merged] = [mira.addIssue('One'), mira.addIssue('Two')];
  opened.openPull();
  github.merge(merged.openPull());
  github.advance(2000);
  await mira.map({opened: 'Started', merged: 'Shipped'});
  await turnAfter();
  expect([opened.status(), merged.status()]).toEqual(['Todo', 'Shipped']);
});
