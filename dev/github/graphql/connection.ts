import {isRecord} from '../request';
import {apiError, notImplemented} from './errors';

interface PageArgs {
  first?: number | null;
  last?: number | null;
  after?: string | null;
  before?: string | null;
  states?: string[] | null;
  orderBy?: {field: string; direction: 'ASC' | 'DESC'} | null;
}

/** The property behind each ordering; null is the order of storage. */
const ORDER_KEYS: Record<string, string | null> = {
  POSITION: null,
  DEPENDENCY_ADDED_AT: null,
  CREATED_AT: 'createdAt',
  UPDATED_AT: 'updatedAt',
  PUSHED_AT: 'updatedAt',
  DUE_DATE: 'dueOn',
  NAME: 'name',
  LOGIN: 'login',
  TITLE: 'title',
  NUMBER: 'number',
};

const read = (row: unknown, key: string) =>
  isRecord(row) ? row[key] : undefined;

function compare(a: unknown, b: unknown) {
  return typeof a === 'string' && typeof b === 'string'
    ? a.localeCompare(b, 'en')
    : Number(a) - Number(b);
}

function arrange(all: unknown[], {states, orderBy}: PageArgs) {
  const rows = states
    ? all.filter(row => states.includes(String(read(row, 'state'))))
    : all;
  if (!orderBy) {
    return rows;
  }
  const key = ORDER_KEYS[orderBy.field];
  if (key === undefined) {
    throw notImplemented(`ordering by ${orderBy.field}`);
  }
  const sorted = key
    ? rows.toSorted((a, b) => compare(read(a, key), read(b, key)))
    : rows;
  return orderBy.direction === 'DESC' ? sorted.toReversed() : sorted;
}

export const cursorFor = (row: unknown, index: number) =>
  Buffer.from(`cursor:${index}:${read(row, 'id') ?? ''}`).toString('base64');

/** The rows on each side of a cursor, which follows its row or else keeps its place. */
function locate(rows: unknown[], cursor: string) {
  const [, place, id] =
    /^cursor:(\d+):(.*)$/.exec(Buffer.from(cursor, 'base64').toString()) ?? [];
  if (!place) {
    throw apiError(
      'INVALID_CURSOR_ARGUMENTS',
      `\`${cursor}\` does not appear to be a valid cursor.`,
    );
  }
  const index = id
    ? rows.findIndex(row => read(row, 'id') === id)
    : Number(place);
  const gap = Math.min(Number(place), rows.length);
  return index < 0 ? {until: gap, from: gap} : {until: index, from: index + 1};
}

export function paginate(all: unknown[], args: PageArgs) {
  const rows = arrange(all, args);
  const from = args.after ? locate(rows, args.after).from : 0;
  const until = args.before ? locate(rows, args.before).until : rows.length;
  const start = Math.max(from, until - (args.last ?? Infinity));
  const end = Math.min(until, from + (args.first ?? Infinity));
  const page = rows.slice(start, end);
  const cursorAt = (index: number) =>
    page.length > 0 ? cursorFor(rows[index], index) : null;
  return {
    totalCount: rows.length,
    filteredCount: rows.length,
    pageCount: page.length,
    get pageInfo() {
      return {
        hasPreviousPage: start > 0,
        hasNextPage: end < rows.length,
        startCursor: cursorAt(start),
        endCursor: cursorAt(end - 1),
      };
    },
    nodes: page,
    get edges() {
      return page.map((node, index) => ({
        node,
        cursor: cursorAt(start + index),
      }));
    },
  };
}
