import type {Fault, LoggedRequest} from '../request';

/**
 * An operation's name, one of its top fields (`createIssue`) or a path; a
 * pattern for any of these; or a test of the whole request.
 */
export type Match = string | RegExp | ((request: LoggedRequest) => boolean);

interface FaultOptions {
  /** How many requests fail: one by default, or Infinity. */
  times?: number;
  /** Lets the request take effect, and spoils only its reply. */
  afterApplying?: boolean;
}

interface Rule extends Required<FaultOptions> {
  match: Match;
  fault: Fault;
}

interface Hold {
  match: Match;
  beforeApplying: boolean;
  wait: (request: LoggedRequest) => Promise<void>;
}

export function matches(match: Match, request: LoggedRequest) {
  if (typeof match === 'function') {
    return match(request);
  }
  return [request.operation, request.path, ...request.fields].some(name =>
    typeof match === 'string' ? name === match : match.test(name),
  );
}

export const partialFault = (fault?: Fault) =>
  typeof fault === 'object' && 'at' in fault ? fault : undefined;

function deferred<Result>() {
  let resolve: (result: Result) => void = () => {};
  const promise = new Promise<Result>(fulfil => {
    resolve = fulfil;
  });
  return {promise, resolve};
}

/** Faults and holds that wait for their requests, in the order given. */
export class Faults {
  private readonly rules = new Set<Rule>();
  private readonly holds = new Set<Hold>();

  /** Gives a function that withdraws the fault. */
  add(
    match: Match,
    fault: Fault,
    {times = 1, afterApplying = false}: FaultOptions = {},
  ) {
    const rule = {match, fault, times, afterApplying};
    this.rules.add(rule);
    return () => {
      this.rules.delete(rule);
    };
  }

  /** Keeps back the next matching reply, which is worked out first unless told otherwise. */
  hold(match: Match, {beforeApplying = false} = {}) {
    const arrival = deferred<LoggedRequest>();
    const gate = deferred<void>();
    const hold: Hold = {
      match,
      beforeApplying,
      wait: request => {
        arrival.resolve(request);
        return gate.promise;
      },
    };
    this.holds.add(hold);
    return {
      arrived: arrival.promise,
      release: () => {
        this.holds.delete(hold);
        gate.resolve();
      },
    };
  }

  take(request: LoggedRequest) {
    const rule = [...this.rules].find(({match}) => matches(match, request));
    const hold = [...this.holds].find(({match}) => matches(match, request));
    if (rule && --rule.times <= 0) {
      this.rules.delete(rule);
    }
    if (hold) {
      this.holds.delete(hold);
    }
    return {rule, hold};
  }

  clear() {
    this.rules.clear();
    this.holds.clear();
  }
}
