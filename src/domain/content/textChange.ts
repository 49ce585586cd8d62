import {isSameBody, type ItemText} from './itemText';

export type TextChange = Partial<ItemText>;

const PARTS = ['title', 'body'] as const;

/** GitHub may trim what it stores, which is no edit. */
const isAlike = (one: string, other: string) =>
  isSameBody(one.trimEnd(), other.trimEnd());

/** The parts of `wanted` that differ from `present`. */
export function changedText(present: ItemText, wanted: TextChange): TextChange {
  const change: TextChange = {};
  for (const part of PARTS) {
    const text = wanted[part];
    if (text !== undefined && !isAlike(text, present[part])) {
      change[part] = text;
    }
  }
  return change;
}

export const isNoChange = (change: TextChange): boolean =>
  PARTS.every(part => change[part] === undefined);

export const touchSamePart = (one: TextChange, other: TextChange): boolean =>
  PARTS.some(part => one[part] !== undefined && other[part] !== undefined);
