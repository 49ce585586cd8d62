import SystemClipboard from '@react-native-clipboard/clipboard';

export interface Clipboard {
  copy(text: string): void;
}

export const clipboard: Clipboard = {
  copy: text => SystemClipboard.setString(text),
};
