/*
 * The service spends the user's own 5,000 points an hour, and takes at most 500.
 * An hour holds one burst and one refill; the other 30 cover turns that were
 * killed before they could count their spending.
 */
const BURST_POINTS = 40;
const POINTS_PER_HOUR = 430;
export const MS_PER_POINT = Math.ceil(3_600_000 / POINTS_PER_HOUR);

/** A token bucket kept as the time at which it is full again. */
export class Allowance {
  constructor(
    public fullAt: number,
    public pausedUntil = 0,
  ) {}

  /** When this many points are there to spend. */
  availableAt(points: number): number {
    const refilledAt = this.fullAt - (BURST_POINTS - points) * MS_PER_POINT;
    return Math.max(refilledAt, this.pausedUntil);
  }

  pauseUntil(time: number): void {
    this.pausedUntil = Math.max(this.pausedUntil, time);
  }

  spendPoint(now: number): void {
    this.fullAt = Math.max(this.fullAt, now) + MS_PER_POINT;
  }
}
