import {SECOND} from '../../dev/github/world/time';
import {createItem, unsavedItems} from '../../src/stores/content/createItem';
import {questionIn} from '../../src/stores/content/creationStep';
import {conversation} from '../../src/stores/conversation/conversation';
import {postComment} from '../../src/stores/conversation/posting';
import {setPostText} from '../../src/stores/conversation/unsentPosts';
import {loaderOf} from '../../src/stores/resource';
import {setStage} from './simulation/stage';
import {finish, pass} from './simulation/time';

async function withComment() {
  const stage = await setStage();
  const {phone, github, issues} = stage;
  const [{id, updatedAt}] = issues;
  const issuable = {id, updatedAt: new Date(updatedAt).toISOString()};
  await finish(
    setPostText(phone.account, {kind: 'comment', contentId: id}, 'Once'),
  );
  return {
    ...stage,
    send: () => postComment(phone.account, issuable),
    copies: () => github.comments(id).length,
  };
}

async function withIssue() {
  const stage = await setStage();
  const {id, nameWithOwner, issuables, lastNumber} = stage.repository;
  const wanted = {
    title: 'Once',
    body: '',
    projectId: stage.small.id,
    repository: {id, nameWithOwner},
  };
  return {
    ...stage,
    send: () =>
      createItem(
        stage.phone.account,
        unsavedItems.at(stage.phone.account, 'form'),
        wanted,
      ),
    copies: () => issuables.size - lastNumber,
  };
}

function delayFirstWrite(network, fate) {
  const fates = [{upMs: 8 * SECOND, ...fate}];
  network.fateOf = ({data}) => data.includes('mutation') && fates.pop();
}

describe.each([
  ['a comment', withComment],
  ['an issue', withIssue],
])('%s', (_, prepare) => {
  test('that GitHub is still working on when the connection breaks is not sent again', async () => {
    const {network, send, copies} = await prepare();
    delayFirstWrite(network, {cutMs: 100});

    expect(await finish(send())).toMatchObject({ok: false});
    expect(await finish(send())).toMatchObject({ok: true});

    await pass(20 * SECOND);
    expect(copies()).toBe(1);
  });

  test('that is on its way when the app is killed is not sent again', async () => {
    const {network, phone, send, copies} = await prepare();
    delayFirstWrite(network);
    send();
    await pass(SECOND);

    await phone.relaunch();
    expect(await finish(send())).toMatchObject({ok: true});

    await pass(20 * SECOND);
    expect(copies()).toBe(1);
  });

  test('is not sent while the attempt can’t be stored', async () => {
    const {device, send, copies} = await prepare();
    device.keyValueStore.fault = name => name === 'setItem';

    expect(await finish(send())).toMatchObject({failure: {kind: 'storage'}});
    expect(copies()).toBe(0);
  });
});

test('an issue whose reply was lost is found under the title that someone gave it since', async () => {
  const {github, phone, repository, send, copies} = await withIssue();
  github.hold('createIssue');
  send();
  await pass(SECOND);
  await phone.relaunch();
  github.edit(repository.issuables.get(repository.lastNumber), {
    title: '[Bug] Something else',
  });

  expect(await finish(send())).toMatchObject({ok: true});
  expect(copies()).toBe(1);
});

test('a hole in the list of newest issues is not taken for proof that one is missing', async () => {
  const {github, phone, send, copies} = await withIssue();
  github.hold('createIssue');
  send();
  await pass(SECOND);
  await phone.relaunch();
  await pass(20 * SECOND);
  github.fail('NewestIssues', {type: 'INTERNAL', at: 'node.issues.nodes.0'});

  await finish(send());

  expect(copies()).toBe(1);
});

test('an earlier comment with the same words is not taken for a lost one', async () => {
  const {github, phone, issues, send} = await withComment();
  const [issue] = issues;
  github.addComment(issue, 'Once', 'mira');
  await finish(loaderOf(phone.account, conversation, issue.id).load('open'));
  github.fail('addComment', 'drop');

  expect((await finish(send())).ok).toBe(false);
  expect((await finish(send())).ok).toBe(true);
  expect(github.comments(issue).map(({body}) => body)).toEqual([
    'Once',
    'Once',
  ]);
});

test('a draft that may exist unseen is sent again only when the person says so', async () => {
  const {github, phone, small} = await setStage();
  const wanted = {title: 'Once', body: '', projectId: small.id};
  const save = options =>
    finish(
      createItem(
        phone.account,
        unsavedItems.at(phone.account, 'form'),
        wanted,
        options,
      ),
    );
  const made = () =>
    small.items.filter(({content}) => content.title === 'Once');
  github.fail('addProjectV2DraftIssue', 'drop');
  await save();

  expect(questionIn((await save()).failure)).toBe('resend');
  expect(made()).toHaveLength(0);

  await save({mayResend: true});
  expect(made()).toHaveLength(1);
});
