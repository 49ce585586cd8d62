import {unwrapped} from '../../domain/links/findLink';
import {defineStore, onEnd} from '../scope';

interface IncomingLink {
  /** What another app last sent. It waits here until somebody is signed in. */
  text?: string;
  clear(): void;
}

export const useIncomingLink = defineStore<IncomingLink>(app => (set, get) => {
  set({clear: () => set({text: undefined})});
  onEnd(
    app,
    app.services.links.subscribe(url => set({text: unwrapped(url)})),
  );
  return get();
});
