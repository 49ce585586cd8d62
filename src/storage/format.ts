import * as v from 'valibot';
import {Failure} from '../domain/failure';

/** Turns a value of one version into the next. It throws if the value is damaged. */
export type Migration = (stored: unknown) => unknown;

/** The shape of something stored, and the way to it from each released shape. */
export interface Format<Value> {
  schema: v.GenericSchema<unknown, Value>;
  /** By the version that each leads to: 2, 3 and so on. Without any, the version is 1. */
  migrations?: Record<number, Migration>;
}

export interface Versioned {
  version: number;
  value?: unknown;
}

export type Decoded<Value> = {value: Value} | 'newer' | 'damaged';

/** A migration that first checks the older shape. */
export const migrateFrom =
  <Old>(
    schema: v.GenericSchema<unknown, Old>,
    migrate: (old: Old) => unknown,
  ): Migration =>
  stored =>
    migrate(v.parse(schema, stored));

/** For a version that only adds optional members, which an older app must not drop. */
export const unchanged: Migration = stored => stored;

export const versionOf = ({migrations = {}}: Format<unknown>): number =>
  Math.max(1, ...Object.keys(migrations).map(Number));

export function decode<Value>(
  format: Format<Value>,
  stored: Versioned,
): Decoded<Value> {
  if (stored.version > versionOf(format)) {
    return 'newer';
  }
  try {
    const migrated = Object.entries(format.migrations ?? {})
      .filter(([version]) => Number(version) > stored.version)
      .reduce((value, [, migrate]) => migrate(value), stored.value);
    return {value: v.parse(format.schema, migrated)};
  } catch {
    return 'damaged';
  }
}

const PROBLEMS = {
  unread:
    'Some of what was saved on this device couldn’t be read. It was left as it is.',
  newer:
    'A newer version of Laneway saved some of this. Update the app to use it.',
  damaged: 'Something saved on this device was damaged and has been set aside.',
  unwritten: 'The change couldn’t be saved. Free some space and try again.',
};

export const storageFailure = (code: keyof typeof PROBLEMS) =>
  new Failure('storage', PROBLEMS[code], {code});
