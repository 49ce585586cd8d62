import type {AutomationProblem} from '../../src/domain/automation';
import type {Failure, FailureKind} from '../../src/domain/failure';
import {lastOfEach} from '../../src/domain/lists';

const PROBLEMS: Partial<Record<FailureKind, AutomationProblem>> = {
  appRestricted: {kind: 'organization_restricted'},
  ipRestricted: {kind: 'organization_restricted', byIpAllowList: true},
  singleSignOn: {kind: 'single_sign_on'},
};

/** An organization's policy keeps the service out. */
export const isRestriction = ({kind}: Failure): boolean => kind in PROBLEMS;

export function withRestrictions(
  known: AutomationProblem[],
  failures: Failure[],
): AutomationProblem[] {
  const found = failures.flatMap(({kind, facts: {organization}}) => {
    const problem = PROBLEMS[kind];
    return problem ? {...problem, organization} : [];
  });
  return lastOfEach([...known, ...found], one => one.kind + one.organization);
}
