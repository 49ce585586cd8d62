import {
  addReview,
  updateComment,
} from '../../src/api/github/conversation/comments';
import {fetchChanges} from '../../src/api/github/review/changedFiles';
import {fetchReviewSummary} from '../../src/api/github/review/review';
import {setUpScratch} from './support/scratch';
import {onceCaughtUp} from './support/waiting';

const scratch = setUpScratch();

let pull;
beforeAll(async () => {
  pull = await scratch.addPullRequest();
});

const readSummary = async () =>
  (await fetchReviewSummary(scratch.github, pull.id)).summary;

test('the summary and the diff agree on the commit and its changes', () =>
  onceCaughtUp(async () => {
    const summary = await readSummary();
    expect(summary).toMatchObject({additions: 2, deletions: 0, isOwn: true});
    expect(await fetchChanges(scratch.github, pull.id, () => {})).toMatchObject(
      {
        commit: summary.merge.headCommit,
        fileCount: 1,
        files: [
          {
            path: 'laneway-test.txt',
            status: 'added',
            patch: '@@ -0,0 +1,2 @@\n+one\n+two',
          },
        ],
      },
    );
  }));

test('an author may comment in a review and edit it, but not approve', async () => {
  const {github} = scratch;
  const review = {commit: (await readSummary()).merge.headCommit, body: 'Fine'};
  const made = await addReview(github, pull.id, {
    ...review,
    verdict: 'commented',
  });
  expect(made).toMatchObject({...review, verdict: 'commented'});
  expect((await updateComment(github, made, 'Good')).body).toBe('Good');
  await expect(
    addReview(github, pull.id, {...review, verdict: 'approved'}),
  ).rejects.toMatchObject({kind: 'rejected'});
});
