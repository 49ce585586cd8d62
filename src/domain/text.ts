const BEYOND_ASCII = /[^ -~]/;

/** Accents, Hebrew and Arabic vowel signs, and invisible formatting marks. */
const MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\u00ad\u200b\u200e\u200f]|\ufe0f/g;

/** What Unicode doesn't decompose, but people type the plain way. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const HAS_PLAIN_FORM = new RegExp(
  `[${Object.keys(PLAIN_FORMS).join('')}]`,
  'g',
);

/** Replaces a keyboard's typographic forms one for one, so positions hold. */
export const straighten = (text: string): string =>
  text
    .replace(/[“”„«»]/g, '"')
    .replace(/[‘’‚]/g, "'")
    .replace(/[–—−]/g, '-')
    .replace(/[：，（）＃＠＊]/g, sign => sign.normalize('NFKC'));

/** Text as searches compare it: without case, accents or typographic forms. */
export const fold = (text: string): string =>
  BEYOND_ASCII.test(text)
    ? straighten(text)
        .normalize('NFKD')
        .toLowerCase()
        .replace(MARKS, '')
        .replace(HAS_PLAIN_FORM, letter => PLAIN_FORMS[letter] ?? letter)
    : text.toLowerCase();

/** Shortcodes such as `:bug:`, symbols and pictographs. */
const EMOJI =
  /:[\w+-]+:|\u200d|[\u2190-\u2bff]|[\ud83c-\ud83e][\udc00-\udfff]/g;

/** A name as people say it: "✅ Done" is "done". */
export const plainName = (name: string): string =>
  fold(name).replace(EMOJI, '').trim();

/** Names that differ only in case or outer spaces are the same name. */
export const nameKey = (name: string): string => name.trim().toLowerCase();

/**
 * Compare these with `<`, as `localeCompare` is very slow on Hermes.
 * Numbers are padded, so that "v2" comes before "v10".
 */
export const alphabeticalKey = (text: string): string =>
  fold(text).replace(/\d+/g, digits => digits.padStart(10, '0'));

export function sortedByName<Thing>(
  things: Iterable<Thing>,
  nameOf: (thing: Thing) => string,
): Thing[] {
  return Array.from(things, thing => ({
    thing,
    key: alphabeticalKey(nameOf(thing)),
  }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({thing}) => thing);
}

export const capitalized = (word: string): string =>
  word.charAt(0).toUpperCase() + word.slice(1);

/** Keeps the first of the things that share a name. */
export function distinctByName<Thing>(
  things: Iterable<Thing>,
  nameOf: (thing: Thing) => string,
): Thing[] {
  const byName = new Map<string, Thing>();
  for (const thing of things) {
    const name = nameKey(nameOf(thing));
    byName.set(name, byName.get(name) ?? thing);
  }
  return [...byName.values()];
}

export const withCommas = (count: number): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 item", "5,000 items". */
export const countOf = (count: number, noun: string): string =>
  `${withCommas(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Keeps the type exact, as for the values of GitHub's enums. */
export const lowerCased = <Text extends string>(text: Text) =>
  text.toLowerCase() as Lowercase<Text>;
