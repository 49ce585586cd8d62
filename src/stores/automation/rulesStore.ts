import {isSameRule, type Rule} from '../../domain/automation';
import type {Outcome} from '../../domain/outcome';
import {defineStep, runStep, type StepMaker} from '../edit';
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

interface Replacement {
  projectId: string;
  aspect: Rule['event'] | 'all';
  added: Rule[];
}

const rulesStep: StepMaker<Replacement, Rule[]> = defineStep({
  // The service takes the whole list, so all projects' rules are one queue.
  target: ({projectId, aspect}) => ({
    id: rulesTargetOf(projectId),
    aspect,
    relatedIds: ['automation'],
  }),

  async plan(account, {projectId, aspect, added}) {
    const call = serviceOf(account);
    const isReplaced = (it: {projectId?: string; event?: Rule['event']}) =>
      it.projectId === projectId && (aspect === 'all' || it.event === aspect);
    // Another device may have changed the others.
    const current = await call('getRules');
    const kept = current.rules.filter(rule => !isReplaced(rule));
    return {
      send: async () =>
        (await call('putRules', {rules: [...kept, ...added]})).rules,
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
              problems: link.problems.filter(problem => !isReplaced(problem)),
            },
        ),
    };
  },
});

export const useRules = defineAccountStore<RulesState>(account => () => {
  const replace = (
    projectId: string,
    aspect: Replacement['aspect'],
    added: Rule[],
  ) => runStep(account, rulesStep({projectId, aspect, added}));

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
