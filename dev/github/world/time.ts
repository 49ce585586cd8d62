export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** GitHub's stamps have a resolution of one second. */
export const toStamp = (time: number) =>
  `${new Date(time).toISOString().slice(0, 19)}Z`;

export const toDay = (time: number) =>
  new Date(time).toISOString().slice(0, 10);

export const hasEnded = (
  span: {startDate: string; duration: number},
  now: number,
) => Date.parse(span.startDate) + span.duration * DAY <= now;
