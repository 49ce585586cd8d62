import {
  NO_PICKS,
  withMembers,
  withRepeated,
  withValue,
} from '../../src/domain/triage/picks';
import {
  usualAssignees,
  usualChoiceIds,
} from '../../src/domain/triage/usualChoices';
import {loaderOf} from '../../src/stores/resource';
import {outsideIssues} from '../../src/stores/triage/outsideIssues';
import {createTriage, lastPicksFor} from '../../src/stores/triage/triageStore';
import {HINGE, openShed} from '../edit/fixtures';
import {finish, pass} from '../faults/simulation/time';
import {isWrite} from '../support/requests';

async function openTriage() {
  const opened = await openShed();
  const {github, phone, shed, repository, entry, field, choice} = opened;
  const state = createTriage(phone.account).getState;
  const decide = (candidate, decision) =>
    state().decide(entry(HINGE).project, candidate, decision);
  /** Doing, jonas and the label bug. */
  function picksFor(candidate) {
    const {content} = candidate;
    const jonas = entry('Ask jonas').content.assignees;
    const {id, name} = repository.labels.find(label => label.name === 'bug');
    const status = withValue(
      NO_PICKS,
      candidate,
      field('Status'),
      choice('Status', 'Doing'),
    );
    const people = withMembers(status, content, 'assignees', [
      ...content.assignees,
      ...jonas,
    ]);
    return withMembers(people, content, 'labels', [{id, name}]);
  }
  return {
    ...opened,
    state,
    decide,
    save: (candidate, picks = picksFor(candidate)) =>
      decide(candidate, {kind: 'save', picks}),
    /** What GitHub holds. */
    held(title) {
      const {assignees, labels = []} = github.item(shed.project, title).content;
      return [
        shed.value(title),
        ...assignees.map(it => it.login).sort(),
        ...labels.map(it => it.name),
      ];
    },
  };
}

test('it moves on before GitHub answers, and keeps what a colleague adds meanwhile', async () => {
  const {github, shed, entry, state, save, held} = await openTriage();
  const saving = Promise.all([
    save(entry('Ask mira')),
    save(entry('Ask mira')),
  ]);
  expect(state()).toMatchObject({history: [{}], savingCount: 1});
  github.edit(shed.item('Ask mira').content, {labels: ['docs']});
  await finish(saving);
  expect(held('Ask mira').sort()).toEqual([
    'Doing',
    'bug',
    'docs',
    'jonas',
    'mira',
  ]);
  expect(github.requestsFor(isWrite)).toHaveLength(3);
});

test('Save, Undo and another Save, all before the first reply, end as the last one', async () => {
  const {entry, field, choice, state, save, held} = await openTriage();
  const candidate = entry('Ask mira');
  const todo = withValue(
    NO_PICKS,
    candidate,
    field('Status'),
    choice('Status', 'Todo'),
  );
  await finish(
    Promise.all([save(candidate), state().undo(), save(candidate, todo)]),
  );
  expect(held('Ask mira')).toEqual(['Todo', 'mira']);
});

test('a failed item comes back behind the one shown, and Undo takes back both tries', async () => {
  const {github, entry, state, save, held} = await openTriage();
  github.fail('SetFieldValue', {type: 'FORBIDDEN'});
  const saving = save(entry('Ask mira'));
  state().show(entry('Ask ravi').content);
  await finish(saving);
  expect(state().front.map(({title}) => title)).toEqual([
    'Ask ravi',
    'Ask mira',
  ]);
  expect(state().history).toEqual([]);

  github.fail('AddLabels', 'drop', {afterApplying: true});
  await finish(save(entry('Ask mira')));
  expect(held('Ask mira')).toEqual(['Doing', 'jonas', 'mira', 'bug']);
  await finish(state().undo());
  expect(held('Ask mira')).toEqual([null, 'mira']);
});

test('an item whose save was killed halfway still has no status', async () => {
  const {github, phone, entry, save, held} = await openTriage();
  const reply = github.hold('AddAssignees');
  save(entry('Ask mira'));
  await finish(reply.arrived);
  await phone.relaunch();
  reply.release();
  await pass(60_000);
  expect(held('Ask mira')).toEqual([null, 'jonas', 'mira', 'bug']);
});

test('“Same as last” finds a label by name in another repository, and says where there is none', async () => {
  const {github, shed, entry, refresh, state, save, held, toasts} =
    await openTriage();
  for (const title of ['shop', 'yard']) {
    const repository = github.addRepository(`kiln/${title}`);
    repository.labels = [];
    github.addItem(shed.project, github.addIssue(repository, {title}));
  }
  github.addLabel('kiln/shop', 'Bug');
  await refresh();
  await finish(save(entry('Ask mira')));
  for (const title of ['shop', 'yard']) {
    const {content} = entry(title);
    const last = lastPicksFor(state(), content);
    await finish(
      save(
        entry(title),
        withRepeated(NO_PICKS, content, last, () => true),
      ),
    );
  }
  expect(held('shop')).toEqual(['Doing', 'jonas', 'Bug']);
  expect(held('yard')).toEqual(['Doing', 'jonas']);
  expect(toasts()).toContain('kiln/yard has no label “bug”');
});

test('an issue closes as a duplicate of the chosen one, and Undo reopens it without the workflow’s Done', async () => {
  const {shed, entry, state, decide} = await openTriage();
  const issue = shed.item('Ask mira').content;
  shed.project.enabledWorkflows = ['Item closed'];
  const change = {state: 'duplicate', original: entry('Ask ravi').content};
  await finish(decide(entry('Ask mira'), {kind: 'close', change}));
  expect([issue.stateReason, issue.duplicateOf.title]).toEqual([
    'DUPLICATE',
    'Ask ravi',
  ]);
  await finish(state().undo());
  await pass(60_000);
  expect([issue.state, shed.value('Ask mira')]).toEqual(['OPEN', null]);
});

test('an issue outside the project is offered, added with its choices, and taken out by Undo', async () => {
  const {github, phone, shed, issues, state, save, held} = await openTriage();
  github.close(issues[0]);
  const {data} = await finish(
    loaderOf(phone.account, outsideIssues, {projectId: shed.project.id}).load(
      'open',
    ),
  );
  expect(data.contentIds).toEqual(
    issues
      .slice(1)
      .map(({id}) => id)
      .reverse(),
  );

  await finish(save({content: phone.records().contents.get(issues[4].id)}));
  expect(held(issues[4].title)).toEqual(['Doing', 'jonas', 'bug']);
  await finish(state().undo());
  expect(shed.titles()).not.toContain(issues[4].title);
  expect(issues[4]).toMatchObject({assignees: [], labels: []});
});

test('the usual choices are the most used: people by count, options in their own order', () => {
  const entries = ['d', 'b', 'd', 'c', 'b', 'd'].map(id => ({
    item: {fieldValues: {size: {type: 'single_select', optionId: id}}},
    content: {assignees: [{id}]},
  }));
  const field = {
    id: 'size',
    options: [...'abcd'].map(id => ({id})),
    iterations: [],
  };
  expect(usualChoiceIds(entries, field, '2030-01-01', 2)).toEqual(['b', 'd']);
  expect(usualAssignees(entries, {id: 'me'}).map(({id}) => id)).toEqual([
    'd',
    'b',
    'c',
    'me',
  ]);
});
