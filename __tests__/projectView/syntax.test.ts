import {anticipate} from '../../src/domain/query/suggestions';
import {
  entry,
  field,
  items,
  laps,
  namesOf,
  projectWith,
  run,
  select,
  source,
  TODAY,
  workshop,
} from './fixtures';

const EVERYTHING = namesOf(items);

const finds = cases =>
  test.each(Object.entries(cases))('%s finds %j', (query, found) => {
    expect(run(query)).toMatchObject({found, problems: []});
  });

describe('combining terms', () =>
  finds({
    'assignee:mira status:todo': 'Hinge',
    'assignee:mira assignee:ravi': 'Wick',
    'label:bug,docs': 'Hinge Wick',
    '-status:done,todo': 'Wick Shade Sketch Hidden',
    '-no:assignee': 'Hinge Wick Polish',
    'label:bug OR is:merged': 'Hinge Polish',
    'assignee:ravi AND is:pr': 'Polish',
    'label:bug OR assignee:ravi is:pr': 'Hinge Polish',
    '(label:bug OR assignee:ravi) is:issue': 'Hinge Wick',
    '-(is:issue OR is:pr)': 'Sketch Hidden',
  }));

describe('built-in qualifiers', () =>
  finds({
    'assignee:@me': 'Hinge Wick',
    'assignee:@ravi': 'Wick Polish',
    'label:bug': 'Hinge',
    'label:"good first issue"': 'Hinge',
    "milestone:'Spring fair'": 'Hinge',
    'repo:guild/ovens': 'Kiln',
    'type:bug': 'Hinge',
    'parent-issue:guild/lamps#12': 'Wick',
    'title:sketch': 'Sketch',
    'title:hinge': '',
    'is:open': 'Hinge Wick Shade Sketch',
    'is:closed': 'Kiln Polish',
    'is:merged': 'Polish',
    'is:issue': 'Hinge Wick Kiln',
    'is:pr': 'Polish Shade',
    'is:draft': 'Shade Sketch',
    'is:blocked': 'Wick',
    'reason:"not planned"': 'Kiln',
    'reason:completed,reopened': '',
    'has:label': 'Hinge Wick',
    'no:status': 'Shade Sketch Hidden',
    'updated:@today': 'Hinge',
    'updated:@today-1d': 'Wick',
    'updated:>@today-1w': 'Hinge Wick Kiln',
    'updated:<@today-30d': 'Polish Shade Sketch Hidden',
    'last-updated:5days is:issue': 'Kiln',
    'last-updated:6days is:issue': '',
  }));

describe('fields', () =>
  finds({
    'status:"in progress"': 'Wick',
    'areas:wood,glass': 'Hinge Polish',
    'note:"needs paraffin"': 'Wick',
    'note:needs': '',
    'has:points': 'Hinge Wick Kiln',
    'points:0': 'Hinge',
    'points:>2.5': 'Kiln',
    'points:>=2.5': 'Wick Kiln',
    'points:<2.5': 'Hinge',
    'points:<=2.5': 'Hinge Wick',
    'points:2.5..8': 'Wick Kiln',
    'points:*..2': 'Hinge',
    'points:3..*': 'Kiln',
    'due-date:@today': 'Hinge',
    'due-date:@today..@today+7': 'Hinge Wick',
    'due-date:<2027-03-10': 'Kiln',
    'sprint:@current': 'Hinge',
    'sprint:@next': 'Wick',
    'sprint:@previous': 'Kiln',
    'sprint:@current+2': 'Polish',
    'sprint:@next..@current+3': 'Wick Polish',
    'sprint:<"Lap 3"': 'Hinge Kiln',
    'sprint:"Lap 1..Lap 2"': 'Hinge Kiln',
    'sprint:"Lap 3".."Lap 4"': 'Wick Polish',
    'iteration:@current': 'Hinge',
  }));

describe('wildcards and words', () =>
  finds({
    'label:bug*': 'Hinge Wick',
    'label:*fix': 'Wick',
    'title:*burns*': 'Wick',
    'title:"*in the*"': 'Wick',
    'title:sket*ketch': '',
    'status:*progress': 'Wick',
    'squ doo': 'Hinge',
    size: 'Hinge',
    inge: '',
    '*inge': 'Hinge',
    paraffin: 'Wick',
    '"burns in"': 'Wick',
    '"in burns"': '',
    'is:issue -hinge': 'Wick Kiln',
    '#12': 'Hinge',
    '120': 'Wick',
    'guild/ovens#3': 'Kiln',
    'guild/lamps#3': '',
    'Guild/ovens #3': 'Kiln',
    'guild/lamps #3': '',
    'https://github.com/guild/lamps/pull/4': 'Polish',
  }));

describe('as people type', () =>
  finds({
    'CAFE zurich': 'Wick',
    'cafe\u0301': 'Wick',
    'елка strasse': 'Shade',
    登录: 'Polish',
    "won't": 'Kiln',
    'title:‘Kiln won’t fire’': 'Kiln',
    'Status:“In Progress”': 'Wick',
    'Assignee:@Me Sprint:@Current': 'Hinge',
    'label：bug，docs': 'Hinge Wick',
    'label: bug, docs': 'Hinge Wick',
    'points: > 3': 'Kiln',
    'due-date:2027-2-1': 'Kiln',
    'due-date:2027-03-09 .. 2027-03-17 is:open': 'Hinge Wick',
    'due-date:2027-03-09.. 2027-03-16': 'Hinge',
    'due-date:2027-03-17..2027-03-10': 'Hinge Wick',
    'updated:@today..@today-1': 'Hinge Wick',
    'points:8 … 2.5': 'Wick Kiln',
    'sprint:"Lap 4" .. "Lap 3"': 'Wick Polish',
    ' \u00a0is:pr\r\n–is:draft ': 'Polish',
    'label:bug or label:docs': 'Hinge Wick',
    'shade or sketch': '',
    'shade "OR"': 'Shade',
  }));

describe('unfinished queries', () =>
  finds({
    'label:': EVERYTHING,
    '-': EVERYTHING,
    '-( )': EVERYTHING,
    'label: is:merged': 'Polish',
    'label:bug,': 'Hinge',
    'label:bug OR': 'Hinge',
    '(label:bug': 'Hinge',
    'label:bug)': 'Hinge',
    'status:"in progress': 'Wick',
  }));

describe('mistakes', () => {
  test.each([
    ['colour:red', 'Unknown qualifier “colour”'],
    ['constructor:x', 'Unknown qualifier “constructor”'],
    ['no:colour', 'Unknown field “colour”'],
    ['is:ajar', 'Unknown value “ajar”'],
    ['status:In Progress', 'Unknown value “In”'],
    ['due-date:2027-02-30', 'Unknown value “2027-02-30”'],
    ['2027-03-09 .. 2027-03-17', 'A range needs a qualifier'],
    ['points:many', 'Unknown value “many”'],
    ['points:>8,5', 'The comma in points:>8,5 means “or”'],
  ])('%s is named and finds nothing', (query, title) => {
    expect(run(query)).toMatchObject({found: '', problems: [{title}]});
  });

  test('an option that only a project elsewhere has is said not to be here', () => {
    expect(run('status:Sown').problems).toEqual([
      {
        title: 'Unknown value “Sown”',
        detail: expect.stringContaining('that a project here has'),
      },
    ]);
  });

  test('a title that looks like a qualifier is still found', () => {
    expect(run('fix: brass').found).toBe('Polish');
  });

  test('1,024 characters are read, and more are refused', () => {
    expect(run('hinge'.padEnd(1024)).found).toBe('Hinge');
    expect(run('🧰'.repeat(1024)).problems).toEqual([]);
    expect(run('hinge'.padEnd(1025))).toMatchObject({
      found: '',
      problems: [{detail: expect.stringContaining('1,024 characters')}],
    });
  });

  test('20 levels are read, and more are refused', () => {
    expect(run(`${'('.repeat(20)}hinge`).found).toBe('Hinge');
    expect(run(`${'('.repeat(21)}hinge`).problems[0].detail).toContain(
      '20 levels',
    );
  });
});

describe('iterations', () => {
  const paused = projectWith('Paused', [
    laps('Lap', ['2027-02-01', '2027-03-01', '2027-04-01']),
  ]);
  const entries = ['A', 'B', 'C'].map((title, index) =>
    entry(paused, title, {values: {Lap: `Lap ${index + 1}`}}),
  );
  const on = (today, query) => run(query, {entries, today}).found;

  test('the current one moves on with the day', () => {
    const days = ['2027-03-01', '2027-03-07', '2027-03-08', '2027-04-01'];
    expect(days.map(day => on(day, 'lap:@current'))).toEqual([
      'B',
      'B',
      '',
      'C',
    ]);
  });

  test('a break still has a before and an after', () => {
    const queries = [
      'lap:@previous',
      'lap:@next',
      'lap:<@current',
      'lap:>=@current',
    ];
    expect(queries.map(query => on('2027-03-20', query))).toEqual([
      'B',
      'C',
      'A B',
      'C',
    ]);
  });

  test('when all are over, each can be found by title and none is current', () => {
    expect(on('2028-01-01', 'lap:"Lap 2"')).toBe('B');
    expect(on('2028-01-01', 'lap:@current')).toBe('');
  });
});

test('fields with odd names, or a built-in one’s name, are qualifiers', () => {
  const odd = projectWith('Odd', [
    select('Type', ['Chore']),
    field('Größe (cm)', 'number'),
  ]);
  const entries = [
    entry(odd, 'Dust', {values: {Type: 'Chore', 'Größe (cm)': 4}}),
    entry(odd, 'Other'),
  ];
  for (const query of ['type:chore', 'grosse-cm:4', 'Größe-(cm):4']) {
    expect(run(query, {entries}).found).toBe('Dust');
  }
});

test('a name is found without its emoji, also half typed', () => {
  const bright = projectWith('Bright', [
    select('Status', ['🏗️ In progress', '✅ Done']),
  ]);
  const entries = [
    entry(bright, 'Busy', {
      labels: [':bug: bug'],
      values: {Status: '🏗️ In progress'},
    }),
    entry(bright, 'Over', {values: {Status: '✅ Done'}}),
  ];
  const halfTyped = anticipate('status:in', {
    ...source,
    projects: [bright],
    entries,
  });
  for (const query of ['-status:Done', 'label:bug', halfTyped]) {
    expect(run(query, {entries})).toMatchObject({found: 'Busy', problems: []});
  }
});

test.each([
  ['closed:>@today-30d', 'Fresh'],
  ['has:closed', 'Fresh Old'],
  ['created:@today', 'New'],
  ['no:closed', 'New'],
])(
  '%s is answered on the device, though closed items are off',
  (query, found) => {
    const [today, lastYear] = [`${TODAY}T00:30`, '2026-01-01T12:00'].map(time =>
      new Date(time).toISOString(),
    );
    const entries = [
      entry(workshop, 'Fresh', {
        state: 'closed',
        createdAt: lastYear,
        closedAt: today,
      }),
      entry(workshop, 'Old', {
        state: 'closed',
        createdAt: lastYear,
        closedAt: lastYear,
      }),
      entry(workshop, 'New', {createdAt: today}),
    ];
    expect(run(query, {entries, showClosed: false})).toMatchObject({
      found,
      questions: [],
    });
  },
);

describe('what only GitHub knows', () => {
  const answer = (question, itemIds) => [
    {projectId: workshop.id, question, itemIds},
  ];

  test('nothing is listed before the answer, not even for a negation', () => {
    expect(run('-Reviewers:@me')).toMatchObject({
      found: '',
      questions: ['reviewers:@me'],
      problems: [],
    });
  });

  test('the answer combines with the rest of the query', () => {
    const answers = answer('reviewers:@me', [items[3].item.id]);
    expect(run('reviewers:@me OR label:bug', {answers}).found).toBe(
      'Hinge Polish',
    );
    expect(run('is:pr -reviewers:@me', {answers}).found).toBe('Shade');
  });

  test('an empty reviewers field and review states are asked about', () => {
    expect(run('no:reviewers reviews:approved').questions).toEqual([
      '-no:reviewers',
      'reviews:approved',
    ]);
  });

  test('unknown syntax in a view from GitHub goes back to GitHub', () => {
    expect(
      run('', {viewQuery: 'is:locked novelty:"a b" label:bug'}),
    ).toMatchObject({
      questions: ['is:locked', 'novelty:"a b"'],
      problems: [],
    });
  });
});
