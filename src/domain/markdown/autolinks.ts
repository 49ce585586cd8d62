const UP_TO_A_BREAK = /^[^\s<]*/;
const HOST = /^[\w.\u00a1-\uffff-]{0,252}[a-z\d\u00a1-\uffff]/i;
const SENTENCE_MARKS = `?!.,:;*_~'"`;
const ENTITY_AT_END = /&[a-z\d]+;$/i;
const LONGEST_ENTITY = 33;

const countOf = (text: string, character: string) =>
  text.split(character).length - 1;

/** How much GitHub links of a text that starts at a bare address's host. */
export function autolinkLength(text: string): number {
  const domain = HOST.exec(text)?.[0].split('.').slice(-2).join('.');
  if (!domain || domain.includes('_')) {
    return 0;
  }
  const word = UP_TO_A_BREAK.exec(text)?.[0] ?? '';
  const unopened: Record<string, number> = {
    ')': countOf(word, ')') - countOf(word, '('),
    ']': countOf(word, ']') - countOf(word, '['),
  };
  let end = word.length;
  while (end > 0) {
    const last = word.charAt(end - 1);
    const surplus = unopened[last] ?? 0;
    if (surplus <= 0 && !SENTENCE_MARKS.includes(last)) {
      break;
    }
    unopened[last] = surplus - 1;
    const tail = word.slice(Math.max(0, end - LONGEST_ENTITY), end);
    end -= ENTITY_AT_END.exec(tail)?.[0].length ?? 1;
  }
  return end;
}
