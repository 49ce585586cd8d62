import {tallyOf} from '../../src/domain/planning/figures';
import {sprintsOf} from '../../src/domain/planning/sprints';
import {draftUpdate} from '../../src/domain/statusUpdate/draft';
import {DONE, entryWith, inZone, MEASURE, SPRINTS} from '../planning/fixtures';

const today = '2027-04-05';
const inRepository = (id, number) => ({
  repository: {id},
  url: `https://github.test/kiln/${id}/issues/${number}`,
});
const SEEDS = [
  {
    title: 'Glaze [jugs]',
    ...inRepository('open', 1),
    closedAt: '2027-04-02T12:00:00Z',
    points: 3,
    sprint: '2',
  },
  {
    title: 'Secret clay',
    ...inRepository('secret', 2),
    status: 'Review',
    points: 5,
    sprint: '2',
  },
  {
    title: 'Secret kiln',
    ...inRepository('secret', 3),
    status: 'Review',
    blockedBy: 1,
  },
  {title: 'Ask @ravi', kind: 'draft', status: 'Review'},
  {
    title: 'Long done',
    ...inRepository('open', 4),
    status: DONE,
    points: 2,
    sprint: '1',
  },
  {title: 'Waiting', ...inRepository('open', 5), status: 'Todo'},
];

function draftOf(seeds, publicIds, more = () => ({})) {
  const entries = seeds.map(entryWith);
  const sprints = sprintsOf(entries, SPRINTS, MEASURE, today);
  const total = tallyOf(entries, MEASURE);
  return inZone('UTC', () =>
    draftUpdate(
      {measure: MEASURE, today, total, sprints, ...more(sprints)},
      publicIds,
    ),
  );
}

test('lists the facts, with titles only from public repositories and drafts', () => {
  const {status, body} = draftOf(SEEDS, ['open']);
  expect(status).toBe('At risk');
  expect(body.split(/\n+/)).toEqual([
    'Sprint 2: 1 of 2 items finished (Story points 3 of 8).',
    '### Finished since Mar 29',
    '- [Glaze \\[jugs\\]](https://github.test/kiln/open/issues/1)',
    '### In progress',
    '- https://github.test/kiln/secret/issues/2',
    '- Ask `@ravi`',
    '### At risk',
    '- Blocked: https://github.test/kiln/secret/issues/3',
  ]);
});

test('a repository that isn’t known to be public gives no title', () => {
  expect(draftOf(SEEDS, []).body).not.toMatch(/Glaze|Secret/);
});

test('takes up where the previous update ended', () => {
  const text = {status: 'Off track', startDate: '', targetDate: '2027-05-01'};
  const draft = draftOf(SEEDS, [], () => ({
    previous: {createdAt: '2027-04-03T09:00:00Z', text},
  }));
  expect(draft).toMatchObject(text);
  expect(draft.body).not.toContain('### Finished');
});

test('for a closed sprint, what is finished is that sprint’s', () => {
  const {body} = draftOf(SEEDS, ['open'], ([closedSprint]) => ({closedSprint}));
  expect(body.split(/\n+/).slice(0, 3)).toEqual([
    'Sprint 1: 1 item finished (Story points 2).',
    '### Finished',
    '- [Long done](https://github.test/kiln/open/issues/4)',
  ]);
});

test('a long list is cut short, and an empty project drafts nothing', () => {
  expect(draftOf(Array(40).fill(SEEDS[3]), []).body).toMatch(
    /- 25 other items$/,
  );
  expect(draftOf([], [])).toMatchObject({status: 'On track', body: ''});
});
