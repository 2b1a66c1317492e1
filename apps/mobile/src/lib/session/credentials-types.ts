/** How a platform keeps the session token and presents it to the server. */
export interface Credentials {
  cookieMode: RequestCredentials;
  getHeaders(): Record<string, string>;
  /** Null without a session, and in browsers. */
  getToken(): string | null;
  /** Loads the token, and resolves to false when there is certainly none. */
  restore(hasStoredUser: boolean): Promise<boolean>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
}
