import {
  closeContent,
  reopenContent,
  setIssueType,
  setMilestone,
} from '../../src/stores/content/contentEdits';
import {setAssignees, setLabels} from '../../src/stores/content/listEdits';
import {myWork} from '../../src/stores/myWork/myWork';
import {eventually, signedIn} from '../support/app';
import {isWrite, inputsSent, REFUSAL} from '../support/requests';
import {RESUME, SKETCH, STALL} from '../support/sample';
import {test} from '../support/virtualTime';
import {openDetail} from './fixtures';

const logins = ({assignees}) => assignees.map(({login}) => login);
const labelNames = ({labels}) => labels.map(({name}) => name).sort();
const milestoneTitle = ({milestone}) => milestone?.title;
const typeName = ({issueType}) => issueType?.name ?? issueType ?? undefined;
const standing = ({state}) => state.toLowerCase();

const assign =
  (...names) =>
  ({account, github}, content) =>
    setAssignees(
      account,
      content,
      names.map(name => github.user(name)),
    );
const label =
  (...names) =>
  ({account, github}, content) =>
    setLabels(
      account,
      content,
      github
        .repository('orbit/app')
        .labels.filter(({name}) => names.includes(name)),
    );
const plan =
  wanted =>
  ({account, github}, content) =>
    setMilestone(
      account,
      content,
      github
        .repository('orbit/app')
        .milestones.find(({title}) => title === wanted),
    );
const classify =
  wanted =>
  ({account, github}, content) =>
    setIssueType(
      account,
      content,
      github.organization('orbit').issueTypes.find(({name}) => name === wanted),
    );
const close =
  reason =>
  ({account}, content) =>
    closeContent(account, content, reason);
const reopen = ({account}, content) => reopenContent(account, content);

async function opened(name) {
  const phone = await signedIn({searchLag: Infinity});
  const page = await openDetail(phone, name);
  return {
    phone,
    github: phone.github,
    page,
    make: edit => edit(phone, page.content()),
  };
}

describe.each([
  ['swapping an issue’s assignee', STALL, assign('ravi'), logins, ['ravi']],
  ['assigning a pull request', RESUME, assign('lena'), logins, ['lena']],
  ['assigning a draft', SKETCH, assign('ravi'), logins, ['ravi']],
  ['clearing assignees', STALL, assign(), logins, []],
  [
    'labelling an issue',
    STALL,
    label('bug', 'P1', 'docs'),
    labelNames,
    ['P1', 'bug', 'docs'],
  ],
  ['labelling a pull request', RESUME, label('docs'), labelNames, ['docs']],
  ['clearing labels', STALL, label(), labelNames, []],
  ['setting an issue’s milestone', STALL, plan('2.0'), milestoneTitle, '2.0'],
  [
    'setting a pull request’s milestone',
    RESUME,
    plan('2.0'),
    milestoneTitle,
    '2.0',
  ],
  ['clearing a milestone', STALL, plan(), milestoneTitle, undefined],
  ['setting a type', STALL, classify('Task'), typeName, 'Task'],
  ['clearing a type', STALL, classify(), typeName, undefined],
  [
    'closing an issue as not planned',
    STALL,
    close('not_planned'),
    ({stateReason}) => stateReason?.toLowerCase(),
    'not_planned',
  ],
  ['closing a pull request', RESUME, close(), standing, 'closed'],
  ['reopening an issue', 'orbit/app#377', reopen, standing, 'open'],
])('%s', (_, name, edit, read, expected) => {
  test('reaches GitHub and survives a relaunch offline', async () => {
    const {phone, page, make} = await opened(name);
    expect((await make(edit)).ok).toBe(true);
    expect(read(page.onGitHub)).toEqual(expected);
    expect(read(page.content())).toEqual(expected);
    const offline = await openDetail(
      await phone.relaunch({online: false}),
      name,
    );
    expect(read(offline.content())).toEqual(expected);
  });

  test('changes nothing and says why when GitHub refuses', async () => {
    const {phone, github, page, make} = await opened(name);
    const before = page.content();
    github.fail(isWrite, REFUSAL);
    expect((await make(edit)).ok).toBe(false);
    expect(page.content()).toEqual(before);
    expect(phone.toasts()).toEqual(['No access. Not today.']);
  });
});

test('a closed pull request reopens', async () => {
  const {page, make} = await opened(RESUME);
  await make(close());
  await make(reopen);
  expect([page.onGitHub, page.content()].map(standing)).toEqual([
    'open',
    'open',
  ]);
});

test('only additions and removals are sent, so other people’s labels stand', async () => {
  const {github, page, make} = await opened(STALL);
  github.edit(STALL, {labels: ['P1', 'design']});
  await make(label('bug', 'docs'));
  expect(inputsSent(github).map(({labelIds}) => labelIds.length)).toEqual([
    1, 1,
  ]);
  expect(labelNames(page.content())).toEqual(['design', 'docs']);
});

test('someone assigned to a draft meanwhile stays assigned', async () => {
  const {github, page, make} = await opened(SKETCH);
  page.onGitHub.assignees = [github.user('lena')];
  await make(assign('ravi'));
  expect(logins(page.onGitHub)).toEqual(['lena', 'ravi']);
});

test('a list that is applied unchanged sends nothing', async () => {
  const {github, make} = await opened(STALL);
  await make(label('P1', 'bug'));
  expect(inputsSent(github)).toEqual([]);
});

test('an assignee whom GitHub drops without an error is reported', async () => {
  const {phone, github, page, make} = await opened(STALL);
  github.addUser('stranger');
  expect((await make(assign('mira', 'ravi', 'stranger'))).ok).toBe(false);
  expect(logins(page.content())).toEqual(['mira', 'ravi']);
  expect(phone.toasts()).toEqual([expect.stringMatching(/left out/)]);
});

test('an eleventh assignee is refused before anyone is removed', async () => {
  const {phone, github, make} = await opened(STALL);
  const crowd = Array.from(
    {length: 11},
    (_, index) => github.addUser(`guest${index}`).login,
  );
  await make(assign(...crowd));
  expect(phone.toasts()).toEqual([
    expect.stringMatching(/at most 10 assignees/),
  ]);
  expect(inputsSent(github)).toEqual([]);
});

test.each([true, false])(
  'after a lost reply, GitHub is asked whether the edit happened (%s)',
  async afterApplying => {
    const {github, page, make} = await opened(STALL);
    github.fail('closeIssue', 'drop', {afterApplying});
    expect((await make(close())).ok).toBe(afterApplying);
    expect(standing(page.content())).toBe(standing(page.onGitHub));
  },
);

test('a swap is finished although the reply to its removal was lost', async () => {
  const {github, page, make} = await opened(STALL);
  github.fail('removeAssigneesFromAssignable', 'drop', {afterApplying: true});
  expect((await make(assign('ravi'))).ok).toBe(true);
  expect(logins(page.onGitHub)).toEqual(['ravi']);
});

test('an edit shows in the project’s rows at once', async () => {
  const {phone, page, make} = await opened(STALL);
  await phone.openProject('Orbit 2.0');
  await make(label('docs'));
  expect(
    labelNames(phone.entry('Orbit 2.0', page.onGitHub.title).content),
  ).toEqual(['docs']);
});

test.each([
  ['taking an issue', 'orbit/app#420', assign('mira'), 'assigned', true],
  ['handing an issue on', STALL, assign('ravi'), 'assigned', false],
  ['closing an issue', STALL, close(), 'assigned', false],
  ['reopening an issue', 'orbit/app#377', reopen, 'assigned', true],
  ['closing one’s pull request', RESUME, close(), 'authored_pr', false],
  [
    'closing a pull request under review',
    'orbit/api#91',
    close(),
    'review_requested',
    false,
  ],
])(
  '%s shows in My Work while search lags',
  async (_, name, edit, bucket, belongs) => {
    const {phone, page, make} = await opened(name);
    const isListed = ({data}) => data.contentIds.includes(page.id);
    expect(isListed(await phone.open(myWork, bucket))).toBe(!belongs);
    await make(edit);
    expect(isListed(phone.loader(myWork, bucket).state())).toBe(belongs);
    expect(isListed(await phone.loader(myWork, bucket).load('pull'))).toBe(
      belongs,
    );
  },
);

test('a change of labels doesn’t pin an issue to My Work', async () => {
  const {phone, github, page, make} = await opened(STALL);
  await make(label('docs'));
  github.edit(STALL, {assignees: []});
  github.catchUp();
  expect((await phone.open(myWork, 'assigned')).data.contentIds).not.toContain(
    page.id,
  );
});

test('closing an issue moves its parent’s progress and frees what it blocked', async () => {
  const {phone, page, make} = await opened('orbit/app#402');
  const blocker = await openDetail(phone, STALL);
  await make(close());
  await close()(phone, blocker.content());
  await eventually(() => {
    expect(page.related('parent')[0].subIssues).toEqual({
      completed: 4,
      total: 5,
    });
    expect(blocker.related('blocking')[0].blockedBy).toBeUndefined();
  });
});
