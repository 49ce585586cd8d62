import {Platform, Share} from 'react-native';

type Shared = {title: string} & ({url: string} | {text: string});

export interface Sharing {
  share(shared: Shared): Promise<void>;
}

function contentOf(shared: Shared) {
  const {title} = shared;
  if ('text' in shared) {
    return {title, message: shared.text};
  }
  // Android shares `message` alone, and iOS would send both.
  return Platform.OS === 'ios'
    ? {url: shared.url}
    : {title, message: shared.url};
}

export const sharing: Sharing = {
  async share(shared) {
    await Share.share(contentOf(shared), {subject: shared.title});
  },
};
