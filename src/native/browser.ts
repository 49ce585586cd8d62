import {Linking} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';

export interface Browser {
  /** Shows a web page in the app, or hands a mailto link on. May resolve only once the page is dismissed. */
  open(url: string): Promise<void>;
  /** Dismisses the page, if one is showing. */
  close(): void;
}

const PRESENTATION = {
  animated: true,
  modalEnabled: true,
  dismissButtonStyle: 'done',
  // Otherwise Android drops the page while its reader fetches a two-factor code.
  showInRecents: true,
} as const;

let isShowing = false;

export const browser: Browser = {
  async open(url) {
    if (!/^https?:/i.test(url) || !(await InAppBrowser.isAvailable())) {
      await Linking.openURL(url);
      return;
    }
    // A double tap: the library rejects on iOS and never answers on Android.
    if (isShowing) {
      return;
    }
    isShowing = true;
    try {
      await InAppBrowser.open(url, PRESENTATION);
    } finally {
      isShowing = false;
    }
  },
  close() {
    // On iOS the library dismisses whatever is presented, a share sheet too.
    if (isShowing) {
      InAppBrowser.close();
    }
  },
};
