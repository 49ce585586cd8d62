import {createContext, useContext, type Context} from 'react';
import {createStore, useStore, type StateCreator, type StoreApi} from 'zustand';
import type {GitHubClient} from '../api/github/transport/client';
import type {Credentials} from '../api/http';
import type {Access} from '../domain/auth/scopes';
import type {TokenSource} from '../domain/auth/token';
import type {Person} from '../domain/content';
import {weakMemoize} from '../domain/memo';
import type {Services} from '../native/services';
import type {Cache} from '../storage/cache';

/** One run of the app. */
export interface AppScope {
  services: Services;
  signal: AbortSignal;
  /** Ends every timer, subscription and request. */
  stop(): void;
}

/** One signed-in person on one host. Its stores end with it. */
export interface Account {
  app: AppScope;
  /** Host and user id: whom stored data belongs to. */
  key: string;
  viewer: Person;
  access: Access;
  /** The host's web address, without a trailing slash. */
  webUrl: string;
  github: GitHubClient;
  credentials: Credentials;
  tokenSource: TokenSource;
  cache: Cache;
  /** Aborts at sign-out, but not at a switch to another account. */
  signal: AbortSignal;
}

export function createApp(services: Services): AppScope {
  const life = new AbortController();
  return {services, signal: life.signal, stop: () => life.abort()};
}

export function onEnd({signal}: {signal: AbortSignal}, cleanUp: () => void) {
  if (signal.aborted) {
    cleanUp();
  } else {
    signal.addEventListener('abort', () => cleanUp());
  }
}

/** Hands out a signal for each run of an action. The next run or the scope's end aborts it. */
export function createRuns(scope: {signal: AbortSignal}) {
  let current = new AbortController();
  const cancel = () => current.abort();
  onEnd(scope, cancel);
  return {
    cancel,
    begin(): AbortSignal {
      cancel();
      current = new AbortController();
      return current.signal;
    },
  };
}

export const AppContext = createContext<AppScope | null>(null);
export const AccountContext = createContext<Account | null>(null);

function useScope<Scope>(context: Context<Scope | null>): Scope {
  const scope = useContext(context);
  if (!scope) {
    throw new Error('A store was used outside its provider.');
  }
  return scope;
}

export const useServices = (): Services => useScope(AppContext).services;
export const useAccount = (): Account => useScope(AccountContext);

/** One value for each scope, made on first use. */
export const perScope = weakMemoize;

interface ScopedStore<Scope, State> {
  <Selected>(selector: (state: State) => Selected): Selected;
  of(scope: Scope): StoreApi<State>;
}

const storesIn =
  <Scope extends object>(context: Context<Scope | null>) =>
  <State>(
    create: (scope: Scope) => StateCreator<State>,
  ): ScopedStore<Scope, State> => {
    const of = perScope((scope: Scope) => createStore(create(scope)));
    const useSelection = <Selected>(selector: (state: State) => Selected) =>
      useStore(of(useScope(context)), selector);
    return Object.assign(useSelection, {of});
  };

export const defineStore = storesIn(AppContext);
export const defineAccountStore = storesIn(AccountContext);
