import type {User} from '../world/model';
import {HOUR, MINUTE, SECOND} from '../world/time';
import type {World} from '../world/world';
import type {LoggedRequest} from '../request';

type Resource = 'graphql' | 'core';

export interface Budget {
  limit: number;
  remaining: number;
  resetAt: number;
}

const HOURLY_POINTS = 5000;

const CREATES_CONTENT =
  /^(create|convert|addComment|addProjectV2DraftIssue|addPullRequestReview)/;

const creations = ({fields}: LoggedRequest) =>
  fields.filter(field => CREATES_CONTENT.test(field)).length;

const SECONDARY_LIMITS: {
  most: number;
  within: number;
  weigh: (request: LoggedRequest) => number;
}[] = [
  {most: 100, within: MINUTE, weigh: ({endedAt}) => (endedAt ? 0 : 1)},
  {
    most: 2000,
    within: MINUTE,
    weigh: ({kind}) => (kind === 'mutation' ? 5 : 1),
  },
  {most: MINUTE, within: MINUTE, weigh: ({processing}) => processing},
  {most: 80, within: MINUTE, weigh: creations},
  {most: 500, within: HOUR, weigh: creations},
];

/** Rate limits, which belong to a user across all their apps and tokens. */
export class Limits {
  private readonly budgets = new Map<string, Budget>();
  private readonly admitted = new Map<
    User,
    {at: number; request: LoggedRequest}[]
  >();
  private readonly world: World;

  constructor(world: World) {
    this.world = world;
  }

  budget(user: User, resource: Resource = 'graphql') {
    const key = `${resource} ${user.id}`;
    const now = this.world.now();
    let budget = this.budgets.get(key);
    if (!budget || budget.resetAt <= now) {
      budget = {
        limit: HOURLY_POINTS,
        remaining: HOURLY_POINTS,
        resetAt: now - (now % SECOND) + HOUR,
      };
      this.budgets.set(key, budget);
    }
    return budget;
  }

  headers(user: User, resource: Resource) {
    const {limit, remaining, resetAt} = this.budget(user, resource);
    return {
      'x-ratelimit-limit': limit,
      'x-ratelimit-remaining': remaining,
      'x-ratelimit-used': limit - remaining,
      'x-ratelimit-reset': Math.ceil(resetAt / SECOND),
      'x-ratelimit-resource': resource,
    };
  }

  /** Counts the request, unless a secondary limit has been reached. */
  admit(user: User, request: LoggedRequest) {
    if (!this.world.settings.secondaryLimits) {
      return true;
    }
    const now = this.world.now();
    const recent = (this.admitted.get(user) ?? []).filter(
      past => past.at > now - (creations(past.request) ? HOUR : MINUTE),
    );
    const isAllowed = SECONDARY_LIMITS.every(
      ({most, within, weigh}) =>
        recent.reduce(
          (sum, past) =>
            sum + (past.at > now - within ? weigh(past.request) : 0),
          0,
        ) < most,
    );
    this.admitted.set(
      user,
      isAllowed ? [...recent, {at: now, request}] : recent,
    );
    return isAllowed;
  }
}
