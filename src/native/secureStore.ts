/** Holds one secret. `read` rejects while the keychain is locked. */
export interface SecureStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
