import {isRecent} from '../clock';
import type {ProjectSummary} from '../project';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** GitHub's lists trail a write by seconds as a rule, and at times by minutes. */
export const USUAL_LAG_MS = 10_000;
export const MAX_LAG_MS = 5 * MINUTE_MS;
/** Above this, GitHub's processing limit makes reading every row a matter of minutes. */
export const LARGE_PROJECT = 2_000;

/** Not every change to an issue is known to move its project's stamp. */
const STAMP_TRUSTED_MS = 30 * MINUTE_MS;
const LIST_AGAIN_AFTER_MS = 6 * HOUR_MS;
const REREAD_AFTER_MS = 24 * HOUR_MS;
/** An item's stamp and its project's may be set this far apart by one change. */
const STAMP_SPREAD_MS = 2_000;
const LONG_SWEEP_MS = 10_000;
const LONGEST_REST_MS = 15 * MINUTE_MS;

export type ProjectStamp = Pick<ProjectSummary, 'updatedAt' | 'itemCount'>;

export interface ItemStamp {
  id: string;
  updatedAt: string;
  content: {updatedAt: string} | null;
}

/** The project's stamp at a read, which need not be repeated while that stamp stands. */
export interface Checkpoint extends ProjectStamp {
  at: number;
  validForMs: number;
}

/** How far a project has been read. The project and its items are in the record store. */
export interface ProjectSync {
  /** Every item has arrived at least once. */
  isComplete: boolean;
  /** Where an interrupted first load goes on, and how many items come before that. */
  resume?: {after: string; count: number};
  /** When changed rows were last looked for. */
  checked?: Checkpoint;
  /** When all ids were last listed, which alone shows their order. */
  listed?: Checkpoint & {tookMs: number};
  readInFullAt?: number;
}

/**
 * Each does what the one before does, and more.
 * `changes`: reads the rows that GitHub finds recently updated.
 * `sweep`: lists every id and stamp, and reads the rows that differ.
 * `reread`: then reads every row, for changes that move no stamp.
 */
export type Strategy = 'nothing' | 'changes' | 'sweep' | 'reread';

/** What a refresh learns from GitHub as it goes. */
export interface Findings {
  stamp: ProjectStamp;
  changes: ChangesFound;
}

export interface Situation extends Partial<Findings> {
  now: number;
  reason: 'open' | 'pull' | 'changed' | 'background';
  /** It is one of few on screen, or has a good share of the rows in view. */
  isProminent: boolean;
  /** Rows were missing from the last answers. */
  hasHoles: boolean;
}

interface ChangesFound {
  /** How many items are held with them. */
  heldCount: number;
  /** Their list is whole, and known to include edits of field values. */
  isDependable: boolean;
  explainsStamp: boolean;
  /** The project changed so lately that no list can be expected to show it. */
  isStampNew: boolean;
}

/** Whether an item's change is the project's latest. If not, the list lags or the order changed. */
export const explainsStamp = (items: ItemStamp[], project: ProjectStamp) =>
  items.some(
    ({updatedAt}) =>
      Date.parse(updatedAt) >= Date.parse(project.updatedAt) - STAMP_SPREAD_MS,
  );

/** For a read that began at a time. A recent stamp is trusted only briefly, since the list may still lag behind it. */
export function checkpointsOf(
  {updatedAt, itemCount}: ProjectStamp,
  read: {at: number; atOnGitHub: number; tookMs: number},
  isStampExplained = false,
): Required<Pick<ProjectSync, 'checked' | 'listed'>> {
  const {at, atOnGitHub, tookMs} = read;
  const age = atOnGitHub - Date.parse(updatedAt);
  const trusted = {updatedAt, itemCount, at, validForMs: STAMP_TRUSTED_MS};
  const lagLeft = isStampExplained ? MAX_LAG_MS - Math.max(0, age) : 0;
  const checked =
    age > MAX_LAG_MS ? trusted : {...trusted, validForMs: lagLeft};
  // Changes are cheap to reread, so they allow for the longest lag. A sweep allows only for the usual one.
  const listed = isStampExplained && age > USUAL_LAG_MS ? trusted : checked;
  return {checked, listed: {...listed, tookMs}};
}

/** How long to wait before the next sweep. Long sweeps cost many points, so they run less often. */
const restAfter = (tookMs = 0) =>
  tookMs < LONG_SWEEP_MS ? 0 : Math.min(8 * tookMs, LONGEST_REST_MS);

const hasSameStamp = (point: Checkpoint | undefined, {stamp}: Situation) =>
  point !== undefined &&
  point.updatedAt === stamp?.updatedAt &&
  point.itemCount === stamp.itemCount;

const isValid = (point: Checkpoint | undefined, situation: Situation) =>
  hasSameStamp(point, situation) &&
  isRecent(point?.at, point?.validForMs ?? 0, situation.now);

function needsReread(
  {readInFullAt}: ProjectSync,
  {now, reason, isProminent, stamp}: Situation,
): boolean {
  const isDue =
    (stamp?.itemCount ?? 0) <= LARGE_PROJECT &&
    !isRecent(readInFullAt, REREAD_AFTER_MS, now);
  return isProminent && (reason === 'pull' || (reason === 'open' && isDue));
}

/** Whether rows may be missing or outdated, even with the changes that were found. */
function areRowsInDoubt({checked, listed}: ProjectSync, situation: Situation) {
  const {stamp, changes, reason} = situation;
  if (!changes) {
    return false;
  }
  const isLongUnchanged =
    hasSameStamp(checked, situation) &&
    checked?.validForMs === STAMP_TRUSTED_MS;
  // A sweep would lag as well. The next refresh looks into the stamp again.
  const canWait = changes.isStampNew && reason !== 'pull';
  const isExplained =
    changes.isDependable &&
    (changes.explainsStamp || canWait || hasSameStamp(listed, situation));
  return (
    changes.heldCount !== stamp?.itemCount || !(isLongUnchanged || isExplained)
  );
}

function needsSweep(sync: ProjectSync, situation: Situation): boolean {
  const {listed} = sync;
  const {now, reason, isProminent, hasHoles} = situation;
  if (!hasHoles && isValid(listed, situation)) {
    return false;
  }
  if (isProminent || hasHoles) {
    const isResting = isRecent(listed?.at, restAfter(listed?.tookMs), now);
    return !(reason === 'background' && isResting);
  }
  // With few rows in view, its order can wait.
  return (
    areRowsInDoubt(sync, situation) ||
    !isRecent(listed?.at, LIST_AGAIN_AFTER_MS, now)
  );
}

/** The cheapest way to bring a fully loaded project up to date. */
export function chooseStrategy(
  sync: ProjectSync,
  situation: Situation,
): Strategy {
  if (needsReread(sync, situation)) {
    return 'reread';
  }
  if (needsSweep(sync, situation)) {
    return 'sweep';
  }
  return isValid(sync.checked, situation) ? 'nothing' : 'changes';
}
