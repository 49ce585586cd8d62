export interface Clipboard {
  copy(text: string): void;
}
