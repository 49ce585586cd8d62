export interface Lifecycle {
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
