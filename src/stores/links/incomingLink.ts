import {unwrapped} from '../../domain/links/findLink';
import {defineStore, onEnd} from '../scope';

interface IncomingLink {
  /** A link to follow. It waits here through a sign-in or a switch of accounts. */
  text?: string;
  receive(text: string): void;
  clear(): void;
}

export const useIncomingLink = defineStore<IncomingLink>(app => (set, get) => {
  set({
    receive: text => set({text: unwrapped(text)}),
    clear: () => set({text: undefined}),
  });
  onEnd(app, app.services.links.subscribe(get().receive));
  return get();
});
