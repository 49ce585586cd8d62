import fc from 'fast-check';
import {joinQueries} from '../../src/domain/query/parse';
import {anticipate, suggest} from '../../src/domain/query/suggestions';
import {quote} from '../../src/domain/query/tokens';
import {entry, items, namesOf, run, source, workshop} from './fixtures';

describe('any input', () => {
  const SETTINGS = {seed: 4, numRuns: 500};
  const TERMS = [
    'label:bug',
    'is:pr',
    '-status:done',
    'points:>1',
    'the',
    'no:assignee',
  ];
  const PIECES = [
    ...'()"\'-:,*#@<=\\ ',
    '..',
    'OR',
    'AND',
    'has:',
    'sprint:',
    'updated:',
    '@today',
    ...TERMS,
  ];
  const garble = fc.string({
    unit: fc.oneof(
      fc.constantFrom(...PIECES),
      fc.string({unit: 'binary', maxLength: 2}),
    ),
    maxLength: 30,
  });
  const wellFormed = fc
    .array(
      fc.tuple(
        fc.constantFrom(' ', ' OR ', ' AND '),
        fc.constantFrom(...TERMS),
      ),
      {minLength: 1, maxLength: 4},
    )
    .map(pairs => pairs.flat().slice(1).join(''));

  test('is parsed, completed and run without throwing', () => {
    fc.assert(
      fc.property(garble, query => {
        const variants = [
          query,
          anticipate(query, source),
          suggest(query, source)[0]?.query ?? '',
        ];
        return variants.every(it =>
          run(it).matches.every(match => items.includes(match)),
        );
      }),
      SETTINGS,
    );
  });

  test('and its negation split the items between them', () => {
    fc.assert(
      fc.property(wellFormed, query => {
        const {matches} = run(query);
        expect(run(`-(${query})`).found).toBe(
          namesOf(items.filter(it => !matches.includes(it))),
        );
      }),
      SETTINGS,
    );
  });

  test('joined to a view’s filter finds what both find', () => {
    fc.assert(
      fc.property(wellFormed, wellFormed, (viewQuery, query) => {
        expect(run(joinQueries(viewQuery, query)).found).toBe(
          run(query, {viewQuery}).found,
        );
      }),
      SETTINGS,
    );
  });

  test('that names a label finds it, once quoted', () => {
    const name = fc
      .string({
        unit: fc.constantFrom(...'ab "\'\\,:()“’«„–−.<é：'),
        minLength: 1,
      })
      .filter(it => it.trim() !== '');
    fc.assert(
      fc.property(name, label => {
        const entries = [
          entry(workshop, 'Tagged', {labels: [label]}),
          entry(workshop, 'Bare'),
        ];
        expect(run(`label:${quote(label)} is:open`, {entries}).found).toBe(
          'Tagged',
        );
      }),
      SETTINGS,
    );
  });
});
