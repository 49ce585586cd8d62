export interface Browser {
  /** Shows a web page in the app, or hands a mailto link on. May resolve only once the page is dismissed. */
  open(url: string): Promise<void>;
  /** Dismisses the page, if one is showing. */
  close(): void;
}
