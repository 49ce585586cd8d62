import {LARGE_PROJECT} from './syncStrategy';

/** Enough to fill a phone. They are asked for apart, since each further row delays them. */
export const FIRST_ROWS = 15;

const PAGE = 100;
/** Up to this many items, listing ids to reach the middle takes about as long as it saves. */
const TWO_LANES_UP_TO = 120;
/** Listing a row takes about a third as long as reading it, so with this share all four lanes end together. */
const SHARE_AT_AN_END = 0.3;

/** How a first load shares a project's items among the lanes. One of them reads from the top. */
export interface FirstLoadPlan {
  /** How many a second lane reads from the bottom. */
  tail: number;
  /** The first lane reads as many, and two more read those between. */
  hasMiddle: boolean;
}

export const ONE_LANE: FirstLoadPlan = {tail: 0, hasMiddle: false};

export function planFirstLoad(count: number): FirstLoadPlan {
  // For a large project, GitHub's processing limit leaves nothing to gain from more lanes.
  if (count <= FIRST_ROWS || count > LARGE_PROJECT) {
    return ONE_LANE;
  }
  if (count <= TWO_LANES_UP_TO) {
    const tail = Math.min(count - FIRST_ROWS, Math.ceil(count / 2));
    return {tail, hasMiddle: false};
  }
  const share = Math.ceil(count * SHARE_AT_AN_END);
  // A few rows past a full page would cost each lane another request.
  const tail = share % PAGE < PAGE / 4 ? share - (share % PAGE) : share;
  return {tail, hasMiddle: true};
}
