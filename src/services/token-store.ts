export interface TokenStore {
  /** Rejects if the keychain cannot be read, which does not mean that the token is gone. */
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
