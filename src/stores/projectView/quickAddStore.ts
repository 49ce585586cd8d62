import pLimit from 'p-limit';
import {useMemo} from 'react';
import {is, object, string} from 'valibot';
import {cleanTitle} from '../../domain/content/itemText';
import type {Outcome} from '../../domain/outcome';
import {
  assigneeIdsOf,
  placementForDraft,
} from '../../domain/projectItem/placement';
import type {Group} from '../../domain/projectView/grouping';
import {setListed} from '../content/contentEdits';
import {createItem, isUnconfirmed, type Created} from '../content/createItem';
import {changeItem} from '../projectItem/itemEdits';
import {recordsOf} from '../records/recordStore';
import {defineAccountStore} from '../scope';
import {toastsOf} from '../toastStore';
import {unsentTextOf, useUnsentText} from '../unsentTextStore';

/** A title that was entered, and is kept on the device until GitHub has it. */
export interface QuickDraft {
  /** Its key among the unsent text, which names its scope and group. */
  key: string;
  projectId: string;
  title: string;
}

const KEPT_DRAFT = object({projectId: string(), title: string()});

const prefixOf = (scopeKey: string) => `quickDraft/${scopeKey}/`;

export const isMeantFor = ({key}: QuickDraft, group: Group): boolean =>
  key.endsWith(`/${group.key}`);

interface QuickAddState {
  /** The keys of the drafts that are on their way, or waiting their turn. */
  sending: string[];
  add(
    scopeKey: string,
    group: Group,
    wanted: Omit<QuickDraft, 'key'>,
  ): Promise<Outcome<Created>>;
  /** Sends a kept draft. One that GitHub already made is found, and not made again. */
  send(
    draft: QuickDraft,
    group: Group,
    options?: {mayResend: boolean},
  ): Promise<Outcome<Created>>;
}

export const useQuickAdd = defineAccountStore<QuickAddState>(
  account => (set, get) => {
    const inTurn = pLimit(1);
    let lastStamp = 0;

    const create: QuickAddState['send'] = async (
      {key, projectId, title},
      group,
      options,
    ) => {
      const outcome = await createItem(
        account,
        key,
        {projectId, title, body: ''},
        options,
      );
      if (!outcome.ok) {
        if (!isUnconfirmed(outcome.failure)) {
          toastsOf(account.app).showFailure(outcome.failure);
        }
        return outcome;
      }
      const {item, contentId} = outcome.value;
      const project = recordsOf(account).projects.get(projectId);
      const placement = project && placementForDraft(group, project);
      if (item && placement?.ok && placement.write) {
        await changeItem(account, {item, ...placement.write});
      }
      const content = recordsOf(account).contents.get(contentId);
      const assigneeIds = assigneeIdsOf(group);
      if (content && assigneeIds.length > 0) {
        await setListed(account, content, 'assignees', assigneeIds);
      }
      return outcome;
    };

    return {
      sending: [],

      add(scopeKey, group, wanted) {
        lastStamp = Math.max(Date.now(), lastStamp + 1);
        const key = `${prefixOf(scopeKey)}${lastStamp}/${group.key}`;
        const kept = {...wanted, title: cleanTitle(wanted.title), body: ''};
        unsentTextOf(account).keep(key, kept);
        return get().send({...kept, key}, group);
      },

      async send(draft, group, options) {
        set({sending: [...get().sending, draft.key]});
        const outcome = await inTurn(() => create(draft, group, options));
        set({sending: get().sending.filter(key => key !== draft.key)});
        return outcome;
      },
    };
  },
);

/** A scope's drafts among the unsent text, oldest first. */
export const quickDraftsIn = (
  values: Record<string, unknown>,
  scopeKey: string,
): QuickDraft[] =>
  Object.keys(values)
    .filter(key => key.startsWith(prefixOf(scopeKey)))
    .sort()
    .flatMap(key => {
      const kept = values[key];
      return is(KEPT_DRAFT, kept) ? [{...kept, key}] : [];
    });

export function useQuickDrafts(scopeKey: string): QuickDraft[] {
  const values = useUnsentText(state => state.values);
  return useMemo(() => quickDraftsIn(values, scopeKey), [values, scopeKey]);
}

/** What stands in a scope's quick add field. */
export function useQuickTitle(scopeKey: string) {
  const key = `quickTitle/${scopeKey}`;
  const kept = useUnsentText(state => state.values[key]);
  const keep = useUnsentText(state => state.keep);
  return [
    typeof kept === 'string' ? kept : '',
    (title: string) => keep(key, title || undefined),
  ] as const;
}
