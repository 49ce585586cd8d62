export interface Connectivity {
  /** Reports the present state soon after the call, then every change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
