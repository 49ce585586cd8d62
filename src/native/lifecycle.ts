import {AppState} from 'react-native';

export interface Lifecycle {
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
