import fc from 'fast-check';
import {toggleTask} from '../../src/domain/markdown/tasks';
import {all, shownText} from './fixtures';

const tasksOf = body => all('entry', body).flatMap(entry => entry.task ?? []);

test('a list can mix an empty box, a ticked box and a bullet', () => {
  const body = '- [ ] oil\n- [x] wick\n- matches';
  const boxes = all('entry', body).map(entry => entry.task?.checked);
  expect(boxes).toEqual([false, true, undefined]);
  expect(shownText(body)).toBe('oil\nwick\nmatches');
});

test('ticking the second of two equal tasks changes only its box', () => {
  const body = 'Kit 🧰\r\n\r\n- [ ] saw\r\n- [ ] saw';
  expect(toggleTask(body, tasksOf(body)[1])).toBe(
    'Kit 🧰\r\n\r\n- [ ] saw\r\n- [x] saw',
  );
});

test('boxes in code, comments and HTML are no tasks', () => {
  const decoys =
    '```\n- [ ] a\n```\n<!--\n- [ ] a\n-->\n<ul><li \0task="0">a</ul>\n\n';
  const tasks = tasksOf(`${decoys}- [ ] a`);
  expect(tasks).toHaveLength(1);
  expect(toggleTask(`${decoys}- [ ] a`, tasks[0])).toBe(`${decoys}- [x] a`);
});

describe('when the body changed after it was read', () => {
  const [, wick] = tasksOf('- [ ] oil\n- [ ] wick');

  test('the same task is found in its new place', () => {
    expect(toggleTask('- [ ] wick\n- [ ] fuel', wick)).toBe(
      '- [x] wick\n- [ ] fuel',
    );
  });

  test('a task that someone else ticked stays ticked', () => {
    expect(toggleTask('- [x] wick', wick)).toBe('- [x] wick');
  });

  test.each(['- [ ] oil\n- [ ] fuse', '- [ ] wick\n- [ ] wick'])(
    'nothing is guessed in %j',
    body => {
      expect(() => toggleTask(body, wick)).toThrow('changed on GitHub');
    },
  );
});

test('in any list, a tick flips that task and one character', () => {
  const line = fc.tuple(
    fc.constantFrom('- ', '  * ', '1. ', '> - ', '-\t', '- - ', '-\n  ', ''),
    fc.constantFrom('[ ] ', '[x] ', '[X] ', ''),
    fc.constantFrom('saw', '🧰 [ ] **b**', '`[x]`'),
    fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
  );
  fc.assert(
    fc.property(fc.array(line), lines => {
      const body = lines.flat().join('');
      const tasks = tasksOf(body);
      for (const task of tasks) {
        const next = toggleTask(body, task);
        expect(next.split('').filter((c, i) => c !== body[i])).toHaveLength(1);
        expect(tasksOf(next).map(t => t.checked)).toEqual(
          tasks.map(t => t.checked !== (t === task)),
        );
      }
    }),
    {seed: 11},
  );
});
