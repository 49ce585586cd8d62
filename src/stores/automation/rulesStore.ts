import pLimit from 'p-limit';
import {isSameRule, type Rule} from '../../domain/automation';
import type {Outcome} from '../../domain/outcome';
import {runEdit} from '../edit/editStore';
import {defineAccountStore} from '../scope';
import {linkLoaderOf, serviceOf} from './link';

/** What an edit of a project's rules is pending under, with the event or `all` as its aspect. */
export const rulesTargetOf = (projectId: string) => `rules ${projectId}`;

interface RulesState {
  /** Without an option, the event no longer moves anything. */
  setRule(
    trigger: Pick<Rule, 'projectId' | 'event'>,
    statusOptionId?: string,
  ): Promise<Outcome<Rule[]>>;
  setProjectRules(projectId: string, rules: Rule[]): Promise<Outcome<Rule[]>>;
}

const areSameRules = (a: Rule[], b: Rule[]) =>
  a.length === b.length && a.every(one => b.some(two => isSameRule(one, two)));

export const useRules = defineAccountStore<RulesState>(account => () => {
  const call = serviceOf(account);
  const inTurn = pLimit(1);

  function replace(
    projectId: string,
    aspect: Rule['event'] | 'all',
    added: Rule[],
  ) {
    const isReplaced = (rule: Rule) =>
      rule.projectId === projectId &&
      (aspect === 'all' || rule.event === aspect);

    return runEdit(account, {
      targets: [{id: rulesTargetOf(projectId), aspect}],
      // The service takes the whole list, which another device may have changed.
      send: () =>
        inTurn(async () => {
          const current = await call('getRules');
          const kept = current.rules.filter(rule => !isReplaced(rule));
          return (await call('putRules', {rules: [...kept, ...added]})).rules;
        }),
      async readBack() {
        const {rules} = await call('getRules');
        return areSameRules(rules.filter(isReplaced), added)
          ? rules
          : undefined;
      },
      apply: rules =>
        linkLoaderOf(account).update(
          link =>
            link && {
              ...link,
              rules,
              problems: link.problems.filter(
                problem =>
                  problem.projectId !== projectId ||
                  (aspect !== 'all' && problem.event !== aspect),
              ),
            },
        ),
    });
  }

  return {
    setRule: (trigger, statusOptionId) =>
      replace(
        trigger.projectId,
        trigger.event,
        statusOptionId ? [{...trigger, statusOptionId}] : [],
      ),
    setProjectRules: (projectId, rules) => replace(projectId, 'all', rules),
  };
});
