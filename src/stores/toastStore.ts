import {useContext} from 'react';
import {accountLabel} from '../domain/auth/identity';
import type {Failure} from '../domain/failure';
import {failureLine} from '../domain/failureText';
import {
  AccountContext,
  defineStore,
  onEnd,
  perScope,
  type Account,
  type AppScope,
} from './scope';

export interface Toast {
  id: number;
  message: string;
  /** Stands beside the message. */
  detail?: string;
  /** A toast replaces the one that has the same slot. */
  slot?: unknown;
  tone?: 'plain' | 'bad';
  action?: {label: string; run(): void};
}

type Show = (toast: Omit<Toast, 'id'>) => void;

interface ToastState {
  /** Oldest first. Each leaves by itself. */
  toasts: Toast[];
  /** Of the account on screen. */
  accountKey?: string;
  show: Show;
  showFailure(failure: Failure): void;
  dismiss(id: number): void;
  /** Another account's toasts leave, as their Undo would write under its token. */
  setAccount(key: string | undefined): void;
}

const PLAIN_MS = 5_000;
const BAD_MS = 8_000;
const MAX_AT_ONCE = 3;

const replaces = (toast: Omit<Toast, 'id'>, shown: Toast): boolean =>
  (toast.slot !== undefined && toast.slot === shown.slot) ||
  (!shown.action &&
    shown.message === toast.message &&
    shown.detail === toast.detail);

const withShowFailure = (show: Show) => ({
  show,
  showFailure(failure: Failure) {
    if (failure.kind !== 'cancelled') {
      show({message: failureLine(failure), tone: 'bad'});
    }
  },
});

const useToastStore = defineStore<ToastState>(app => (set, get) => {
  const timers = new Map<number, ReturnType<typeof setTimeout>>();
  let lastId = 0;
  onEnd(app, () => timers.forEach(timer => clearTimeout(timer)));

  return {
    toasts: [],

    ...withShowFailure(toast => {
      lastId += 1;
      const id = lastId;
      const others = get().toasts.filter(shown => !replaces(toast, shown));
      set({toasts: [...others, {...toast, id}].slice(-MAX_AT_ONCE)});
      const lifetime = toast.tone === 'bad' ? BAD_MS : PLAIN_MS;
      timers.set(
        id,
        setTimeout(() => get().dismiss(id), lifetime),
      );
    }),

    setAccount(accountKey) {
      if (accountKey !== get().accountKey) {
        set({accountKey, toasts: []});
      }
    },

    dismiss(id) {
      clearTimeout(timers.get(id));
      timers.delete(id);
      set({toasts: get().toasts.filter(toast => toast.id !== id)});
    },
  };
});

/** After a switch, an account's work goes on. Only its failures show then, under its name. */
const showingAs = perScope((account: Account) =>
  withShowFailure(toast => {
    const {show, accountKey = account.key} = useToastStore
      .of(account.app)
      .getState();
    const {message, tone} = toast;
    if (accountKey === account.key) {
      show(toast);
    } else if (tone === 'bad') {
      show({message, tone, detail: accountLabel(account)});
    }
  }),
);

export const toastsOf = (scope: Account | AppScope): ToastState =>
  'app' in scope
    ? {...toastsOf(scope.app), ...showingAs(scope)}
    : useToastStore.of(scope).getState();

export function useToasts<Selected>(selector: (state: ToastState) => Selected) {
  const account = useContext(AccountContext);
  return useToastStore(state =>
    selector({...state, ...(account && showingAs(account))}),
  );
}
useToasts.of = useToastStore.of;
