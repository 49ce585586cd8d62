import type {Token} from 'markdown-it';
import type {Task} from './nodes';

export interface LocatedTask {
  task: Task;
  /** The token that opens its list item. */
  item: Token;
  /** The token whose content starts with its brackets. */
  inline: Token;
  /** Where in the source the character between the brackets is. */
  offset: number;
}

const TASK = /^\[([ xX])\]\s+(.*)/;

const lineStartsOf = (source: string) => [
  0,
  ...Array.from(source.matchAll(/\r\n?|\n/g), end => end.index + end[0].length),
];

/** The published task list plug-ins don't say where a box is in the source. */
export function locateTasks(source: string, tokens: Token[]): LocatedTask[] {
  const lineStarts = lineStartsOf(source);
  const counts = new Map<string, number>();
  const located = tokens.flatMap((item, index) => {
    const isEntry =
      item.type === 'list_item_open' &&
      tokens[index + 1]?.type === 'paragraph_open';
    const inline = isEntry ? tokens[index + 2] : undefined;
    const [, mark, rest = ''] = (inline && TASK.exec(inline.content)) ?? [];
    if (!mark || !inline?.map) {
      return [];
    }
    const text = rest.trim();
    const occurrence = counts.get(text) ?? 0;
    counts.set(text, occurrence + 1);
    return {
      task: {text, checked: mark !== ' ', occurrence, occurrences: 0},
      item,
      inline,
      offset: source.indexOf(`[${mark}]`, lineStarts[inline.map[0]]) + 1,
    };
  });
  for (const {task} of located) {
    task.occurrences = counts.get(task.text) ?? 0;
  }
  return located;
}
