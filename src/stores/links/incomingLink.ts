import {unwrapped} from '../../domain/links/findLink';
import type {LinkTarget} from '../../domain/links/linkTarget';
import {defineStore, onEnd} from '../scope';

interface IncomingLink {
  /** A link to follow. It waits here through a sign-in or a switch of accounts. */
  link?: string | LinkTarget;
  receive(link: string | LinkTarget): void;
  clear(): void;
}

export const useIncomingLink = defineStore<IncomingLink>(app => (set, get) => {
  set({
    receive: link =>
      set({link: typeof link === 'string' ? unwrapped(link) : link}),
    clear: () => set({link: undefined}),
  });
  onEnd(app, app.services.links.subscribe(get().receive));
  return get();
});
