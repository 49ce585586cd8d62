import {
  addToPendingReview,
  beginReview,
  submitPendingReview,
} from '../../src/api/github/review/pendingReview';
import {pullThread} from '../conversation/fixtures';

const TWO_HUNKS = {
  path: 'wick.ts',
  patch: '@@ -1 +1,2 @@\n a\n+b\n@@ -20 +21 @@\n-c\n+d',
};
const draftAt = place => ({
  text: 'Why?',
  place: {path: 'wick.ts', side: 'right', line: 2, ...place},
});

async function begin(...drafts) {
  const {
    github,
    account,
    issuable: pull,
  } = await pullThread({files: [TWO_HUNKS]});
  await beginReview(account.github, pull.id, pull.headRefOid, drafts);
  return {client: account.github, pull, review: github.reviews(pull)[0]};
}

test.each([
  ['another file', {path: 'oil.ts'}, /Path/],
  ['a backward range', {line: 1, start: {side: 'right', line: 2}}, /precede/],
  [
    'a range over two hunks',
    {line: 21, start: {side: 'right', line: 2}},
    /same hunk/,
  ],
])('a comment on %s is refused', (_, place, words) =>
  expect(begin(draftAt(place))).rejects.toThrow(words),
);

test('a comment outside the hunks, or on a side that lacks its line, is lost without an error', async () => {
  const {client, pull, review} = await begin(draftAt({line: 10}));
  await addToPendingReview(client, review.id, draftAt({side: 'left'}));
  expect(pull.threads).toEqual([]);
});

test('a pending review must say something, and is submitted only once', async () => {
  const {client, review} = await begin();
  const submit = body =>
    submitPendingReview(client, review.id, {verdict: 'commented', body});
  await expect(submit('')).rejects.toThrow(/leave a comment/);
  await submit('Fine');
  await expect(submit('Fine')).rejects.toThrow(/already/);
});
