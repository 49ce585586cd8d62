import type {Failure} from '../domain/failure';
import {failureLine} from '../domain/failureText';
import {defineStore, onEnd, type AppScope} from './scope';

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

interface ToastState {
  /** Oldest first. Each leaves by itself. */
  toasts: Toast[];
  show(toast: Omit<Toast, 'id'>): void;
  showFailure(failure: Failure): void;
  dismiss(id: number): void;
}

const PLAIN_MS = 5_000;
const BAD_MS = 8_000;
const MAX_AT_ONCE = 3;

const replaces = (toast: Omit<Toast, 'id'>, shown: Toast): boolean =>
  (toast.slot !== undefined && toast.slot === shown.slot) ||
  (!shown.action &&
    shown.message === toast.message &&
    shown.detail === toast.detail);

export const useToasts = defineStore<ToastState>(app => (set, get) => {
  const timers = new Map<number, ReturnType<typeof setTimeout>>();
  let lastId = 0;
  onEnd(app, () => timers.forEach(timer => clearTimeout(timer)));

  return {
    toasts: [],

    show(toast) {
      lastId += 1;
      const id = lastId;
      const others = get().toasts.filter(shown => !replaces(toast, shown));
      set({toasts: [...others, {...toast, id}].slice(-MAX_AT_ONCE)});
      const lifetime = toast.tone === 'bad' ? BAD_MS : PLAIN_MS;
      timers.set(
        id,
        setTimeout(() => get().dismiss(id), lifetime),
      );
    },

    showFailure(failure) {
      if (failure.kind !== 'cancelled') {
        get().show({message: failureLine(failure), tone: 'bad'});
      }
    },

    dismiss(id) {
      clearTimeout(timers.get(id));
      timers.delete(id);
      set({toasts: get().toasts.filter(toast => toast.id !== id)});
    },
  };
});

export const toastsOf = (app: AppScope): ToastState =>
  useToasts.of(app).getState();
