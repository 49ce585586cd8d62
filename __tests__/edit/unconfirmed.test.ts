import {SECOND} from '../../dev/github/world/time';
import {conversation} from '../../src/stores/conversation/conversation';
import {lateArrivalOf} from '../../src/stores/conversation/lateArrivals';
import {postComment, submitReview} from '../../src/stores/conversation/posting';
import {postKey, setPostText} from '../../src/stores/conversation/unsentPosts';
import {useBulk} from '../../src/stores/edit/bulkStore';
import {addAllToProject} from '../../src/stores/projectItem/addToProject';
import {moveEntry} from '../../src/stores/projectItem/itemMoves';
import {loaderOf} from '../../src/stores/resource';
import {finish, pass} from '../faults/simulation/time';
import {isWrite, REFUSAL} from '../support/requests';
import {HINGE, openShed} from './fixtures';

const MAY_HAVE =
  'GitHub can’t be reached. It may have gone through. Laneway will check again.';

test('a move cut off after GitHub had it is unconfirmed, and found on reconnecting', async () => {
  const {github, phone, move, group, toasts, cutAfterWrite} = await openShed();

  await cutAfterWrite(move(HINGE, 'Done'));
  expect(toasts()).toEqual([MAY_HAVE]);
  expect(group('Done').entries).toEqual([]);
  await pass(600 * SECOND);
  phone.setOnline(true);
  await pass(2 * SECOND);

  expect(toasts()).toEqual([
    `The unconfirmed change was saved after all | ${HINGE}`,
  ]);
  expect(group('Done').entries).toHaveLength(1);
  expect(github.requestsFor(isWrite)).toHaveLength(1);
});

test('a move that never arrived is said to be unsaved once it no longer can', async () => {
  const {github, move, toasts} = await openShed();
  github.fail(isWrite, 'drop');

  await finish(move(HINGE, 'Done'));
  await pass(18 * SECOND);

  expect(toasts()).toEqual([`The unconfirmed change wasn’t saved | ${HINGE}`]);
});

describe('a reorder', () => {
  const behindRoof = ({phone, entry}, group) =>
    finish(
      moveEntry(phone.account, entry(HINGE), {
        group,
        position: {afterId: entry('Mend the roof').item.id},
      }),
    );

  test('whose reply is lost is found in GitHub’s list', async () => {
    const stage = await openShed();
    stage.github.fail('PlaceItem', 'drop', {afterApplying: true});

    await behindRoof(stage);

    expect(stage.toasts()).toEqual(['Moved']);
    expect(stage.titles()).toEqual(stage.shed.titles());
  });

  test('stays unconfirmed while the list lags, and a refresh looks again', async () => {
    const stage = await openShed({listLag: Infinity});
    stage.github.fail('PlaceItem', 'drop', {afterApplying: true});

    await behindRoof(stage);
    expect(stage.toasts()).toEqual([MAY_HAVE]);
    await pass(70 * SECOND);
    stage.github.catchUp();
    await stage.refresh();
    await pass(SECOND);

    expect(stage.toasts()).toEqual([expect.stringMatching(/saved after all/)]);
  });

  test('that is refused leaves the move to the column done, and says so', async () => {
    const stage = await openShed();
    stage.github.fail('PlaceItem', REFUSAL);

    await behindRoof(stage, stage.group('Doing'));

    expect(stage.shed.value(HINGE)).toBe('Doing');
    expect(stage.toasts()).toEqual([
      'Moved to Doing, but not to that place | No access. Not today.',
    ]);
  });
});

describe('Add existing, to a project that the issue doesn’t list', () => {
  async function addWithLostReply(settings) {
    const stage = await openShed(settings);
    const {github, phone, personal, entry} = stage;
    const onDone = jest.fn();
    const {content} = entry('Ask ravi');
    github.fail('AddItem', 'drop', {afterApplying: true});
    await finish(addAllToProject(phone.account, personal, [content], onDone));
    const report = () => useBulk.of(phone.account).getState().report;
    return {...stage, content, onDone, report};
  }

  test('counts an addition whose reply was lost', async () => {
    const {toasts, report} = await addWithLostReply();

    expect(toasts()).toEqual(['1 of 1 added']);
    expect(report()).toBeUndefined();
  });

  test('corrects its report when a lagging list catches up', async () => {
    const {github, toasts, report, content, onDone} = await addWithLostReply({
      listLag: Infinity,
    });
    expect(report().failed).toMatchObject([{reason: MAY_HAVE}]);

    github.catchUp();
    await pass(5 * SECOND);

    expect(toasts()).toEqual(['1 of 1 added']);
    expect(report()).toBeUndefined();
    expect(onDone).toHaveBeenLastCalledWith([content.id]);
  });
});

describe.each([
  ['comment', 'Once', postComment],
  ['review', '', submitReview],
  ['review', 'Well made', submitReview],
])('a %s (“%s”) cut off after GitHub had it', (kind, text, send) => {
  async function cutOff() {
    const {github, phone, pulls, cutAfterWrite} = await openShed();
    const [{id, updatedAt, headRefOid: commit}] = pulls;
    const {account} = phone;
    const post = {kind, contentId: id};
    const subject = {id, updatedAt: new Date(updatedAt).toISOString()};
    const submit = () => send(account, subject, {verdict: 'approved', commit});
    await finish(setPostText(account, post, text));
    expect((await cutAfterWrite(submit())).ok).toBe(false);
    phone.setOnline(true);
    return {
      submit,
      refresh: () => loaderOf(account, conversation, id).load('pull'),
      arrival: () => lateArrivalOf(account, postKey(post)),
      writes: () => github.requestsFor(isWrite),
    };
  }

  test('is announced after a refresh, and trying again makes no second', async () => {
    const {submit, refresh, arrival, writes} = await cutOff();
    await finish(refresh());
    expect(arrival()).toMatchObject({body: text});

    expect((await finish(submit())).ok).toBe(true);

    expect(writes()).toHaveLength(1);
  });

  test('makes no second if the refresh overtakes the retry', async () => {
    const {submit, refresh, writes} = await cutOff();

    await finish(Promise.all([submit(), refresh()]));

    expect(writes()).toHaveLength(1);
  });
});
