import moment from 'moment';
import {addDays, DAY_FORMAT, today} from '../calendar';
import type {FieldValue} from '.';

/** What typed text stands for. Empty text has neither member: it clears the field. */
interface Reading {
  value?: FieldValue;
  problem?: string;
}

const MAX_DECIMALS = 8;
/** Any more, and a double would silently round them. */
const MAX_DIGITS = 15;

/** Where the Arabic, Persian, Devanagari and Bengali digits begin. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

function asciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find(first => code >= first && code <= first + 9);
  return zero ? String(code - zero) : character;
}

/** Undoes what keyboards do to digits, signs and spaces. */
const plain = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[^ -~]/g, asciiDigit)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u066b/g, '.')
    .replace(/[\u200b\u200e\u200f]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED =
  /^([1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const COMMA_EITHER_WAY = /^([1-9]\d{0,2}),(\d{3})$/;

function digitsOf(text: string) {
  const ungrouped = UNGROUPED.exec(text);
  const grouped = GROUPED.exec(text);
  const [whole = '', fraction = ''] = ungrouped
    ? ungrouped.slice(1)
    : [grouped?.[1]?.replace(/\D/g, ''), grouped?.[3]];
  return {whole, fraction};
}

function readNumber(typed: string): Reading {
  const [, sign = '', text = ''] = /^([+-]?) ?(.*)$/.exec(plain(typed)) ?? [];
  const [, before, after] = COMMA_EITHER_WAY.exec(text) ?? [];
  if (before) {
    return {
      problem: `The comma could mean thousands or decimals. Type ${sign}${before}${after} or ${sign}${before}.${after}.`,
    };
  }
  const {whole, fraction} = digitsOf(text);
  const decimals = fraction.replace(/0+$/, '');
  if (!whole && !fraction) {
    return {problem: 'Enter a number, such as 3 or 12.5.'};
  }
  if (decimals.length > MAX_DECIMALS) {
    return {problem: `GitHub keeps at most ${MAX_DECIMALS} decimal places.`};
  }
  if ((whole + decimals).replace(/^0+/, '').length > MAX_DIGITS) {
    return {problem: `A number can have at most ${MAX_DIGITS} digits.`};
  }
  return {
    value: {
      type: 'number',
      number: Number(`${sign}0${whole}.${decimals}`) || 0,
    },
  };
}

/** A number as it would be typed: small ones without an exponent. */
const numberText = (number: number): string =>
  String(number).includes('e-')
    ? number.toFixed(MAX_DECIMALS).replace(/\.?0+$/, '')
    : String(number);

const DAYS_FROM_TODAY = new Map([
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
]);

const DATE_FORMATS = [
  'YYYY M D',
  'YYYYMMDD',
  'D M YYYY',
  'M D YYYY',
  'D MMM YYYY',
  'MMM D YYYY',
  'D MMMM YYYY',
  'MMMM D YYYY',
];

function readDate(typed: string): Reading {
  const text = plain(typed)
    .toLowerCase()
    .replace(/[-/., ]+/g, ' ')
    .replace(/\b0(\d)\b/g, '$1')
    .trim();
  const offset = DAYS_FROM_TODAY.get(text);
  if (offset !== undefined) {
    return {value: {type: 'date', date: addDays(today(), offset)}};
  }
  const [date, otherDate] = new Set(
    DATE_FORMATS.map(format => moment.utc(text, format, true))
      .filter(day => day.isValid())
      .map(day => day.format(DAY_FORMAT)),
  );
  if (otherDate) {
    return {problem: `That could be ${date} or ${otherDate}. Use YYYY-MM-DD.`};
  }
  return date
    ? {value: {type: 'date', date}}
    : {problem: `Enter a real date as YYYY-MM-DD, such as ${today()}.`};
}

/** A text field holds one line, whatever was pasted. */
const readText = (typed: string): Reading => ({
  value: {type: 'text', text: typed.trim().replace(/[\r\n]+/g, ' ')},
});

const READERS = {number: readNumber, date: readDate, text: readText};

export type TypedFieldType = keyof typeof READERS;

export const isTyped = (type: string): type is TypedFieldType =>
  type in READERS;

export const readTyped = (type: TypedFieldType, typed: string): Reading =>
  typed.trim() ? READERS[type](typed) : {};

/** The text that reads back as this value. */
export function typedTextOf(value?: FieldValue): string {
  switch (value?.type) {
    case 'number':
      return numberText(value.number);
    case 'date':
      return value.date;
    case 'text':
      return value.text;
    default:
      return '';
  }
}
