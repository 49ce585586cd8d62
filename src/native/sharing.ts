import {Platform, Share} from 'react-native';

export interface Sharing {
  share(link: {title: string; url: string}): Promise<void>;
}

export const sharing: Sharing = {
  async share({title, url}) {
    // Android shares `message` alone, and iOS would send both.
    const content = Platform.OS === 'ios' ? {url} : {title, message: url};
    await Share.share(content, {subject: title});
  },
};
