import {fetchChoices} from '../../src/api/github/repository/choices';
import {setAssignees} from '../../src/stores/content/listEdits';
import {run} from '../projectView/fixtures';
import {signedIn} from '../support/app';

async function withCopilot(options) {
  const phone = await signedIn(options);
  const {github} = phone;
  const repository = github.repository('orbit/api');
  const bot = github.addAssignableBot(repository);
  const issue = github.addIssue(repository, {title: 'Tidy', assignees: [bot]});
  github.addItem('Orbit 2.0', issue);
  const state = await phone.openProject('Orbit 2.0');
  return {
    phone,
    github,
    bot,
    issue,
    state,
    content: () => phone.entry('Orbit 2.0', 'Tidy').content,
    offered: async () =>
      loginsOf(
        (
          await fetchChoices(phone.account.github, {
            property: 'assignees',
            repositoryId: repository.id,
          })
        ).choices,
      ),
  };
}

const loginsOf = people => people.map(({login}) => login);

test('Copilot is shown and offered by the name that people know', async () => {
  const {content, offered} = await withCopilot();
  expect(content().assignees).toMatchObject([{login: 'Copilot', isBot: true}]);
  expect(await offered()).toEqual(expect.arrayContaining(['Copilot', 'ravi']));
});

test('filters count a bot as an assignee', async () => {
  const {phone} = await withCopilot();
  const entries = phone.entries('Orbit 2.0');
  const titles = query =>
    run(query, {entries}).matches.map(({content}) => content.title);
  expect(titles('no:assignee')).not.toContain('Tidy');
  expect(titles('assignee:@copilot')).toEqual(['Tidy']);
});

test('a bot stays assigned while people come and go, until it is taken off', async () => {
  const {phone, github, bot, issue, content} = await withCopilot();
  const ravi = github.user('ravi');
  for (const wanted of [[bot, ravi], [bot], [], [bot]]) {
    const ids = wanted.map(({id}) => id);
    await setAssignees(phone.account, content(), wanted);
    expect(loginsOf(issue.assignees)).toEqual(loginsOf(wanted));
    expect(content().assignees.map(({id}) => id)).toEqual(ids);
  }
});

test('a draft refuses a bot, says why, and keeps its people', async () => {
  const {phone, github, content} = await withCopilot();
  const draft = github.addDraft('Orbit 2.0', {
    title: 'Idea',
    assignees: ['ravi'],
  }).content;
  await phone.refreshProject('Orbit 2.0');
  const seen = phone.entry('Orbit 2.0', 'Idea').content;
  const {failure} = await setAssignees(
    phone.account,
    seen,
    content().assignees,
  );
  expect(failure.message).toMatch(/Convert it to an issue/);
  expect(loginsOf(draft.assignees)).toEqual(['ravi']);
});

test('a host that knows no bots still shows and offers people', async () => {
  const {phone, state, offered} = await withCopilot({
    absentFromSchema: [
      'Issue.assignedActors',
      'PullRequest.assignedActors',
      'Repository.suggestedActors',
    ],
  });
  expect(state.notice).toBeUndefined();
  expect(
    phone
      .entries('Orbit 2.0')
      .filter(({content}) => content?.kind === 'issue')
      .flatMap(({content}) => loginsOf(content.assignees)),
  ).toContain('ravi');
  expect(await offered()).toContain('ravi');
});
