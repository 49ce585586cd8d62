import {createContext, useContext} from 'react';
import type {
  Destination,
  ItemParams,
  Routes,
  StackRoutes,
} from '../../domain/routes';

/** How screens and components move between screens. The navigators provide it. */
export interface Router {
  openScreen(...destination: Destination): void;
  replaceScreen(...destination: Destination<keyof StackRoutes>): void;
  /** Shows another item of its list in the open item's place. */
  stepTo(params: ItemParams): void;
  goBack(): void;
  canGoBack(): boolean;
  currentScreen(): string | undefined;
}

export interface ScreenProps<Name extends keyof Routes> {
  route: {params: Routes[Name]};
}

export const RouterContext = createContext<Router | null>(null);

export function useRouter(): Router {
  const router = useContext(RouterContext);
  if (!router) {
    throw new Error('The router was used outside the navigators.');
  }
  return router;
}
