import {Linking} from 'react-native';

export interface Links {
  /** Reports the address that launched the app, if any, then each that it is sent. */
  subscribe(listener: (url: string) => void): () => void;
}

export const links: Links = {
  subscribe(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
