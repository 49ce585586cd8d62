import {FORMATS} from '../../src/domain/markdown/formatting';

/** The selection stands between ‹ and ›. */
function format(name, marked) {
  const {text, start, end} = FORMATS[name]({
    text: marked.replace(/[‹›]/g, ''),
    start: marked.indexOf('‹'),
    end: marked.indexOf('›') - 1,
  });
  return `${text.slice(0, start)}‹${text.slice(start, end)}›${text.slice(end)}`;
}

test.each([
  ['bold', 'a ‹b› c', 'a **‹b›** c'],
  ['italic', '‹›', '_‹›_'],
  ['code', '‹a›', '`‹a›`'],
  ['heading', 'a\nb‹›\nc', 'a\n### b‹›\nc'],
  ['quote', '‹›\na', '> ‹›\na'],
  ['numbers', '‹a\n\nb›\nc', '‹1. a\n\n2. b›\nc'],
  ['tasks', '  a‹›', '  - [ ] a‹›'],
])('%s turns %j into %j, and back', (name, before, after) => {
  expect(format(name, before)).toBe(after);
  expect(format(name, after)).toBe(before);
});

test.each([
  ['bold', 'a‹ b ›c', 'a **‹b›** c'],
  ['bullets', '‹- [x] a\n1. b\n›c', '‹- a\n- b›\nc'],
  ['code', 'a‹b\nc›d', '```\nab\ncd\n```‹›'],
  ['link', '‹docs›', '[docs](‹url›)'],
  ['link', '‹https://a.example›', '[‹›](https://a.example)'],
])('%s turns %j into %j', (name, before, after) => {
  expect(format(name, before)).toBe(after);
});
