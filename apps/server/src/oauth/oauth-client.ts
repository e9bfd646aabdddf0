export interface OAuthTokens {
  accessToken: string;
  refreshToken: string | null;
  expiresInSeconds: number | null;
}

/** The app's registration with one vendor, for one set of scopes. */
export interface OAuthClient {
  /** Clients with the same value share one consent: revoking a token of one revokes the others' too. */
  issuer: string;
  getAuthorizationUrl: (request: { redirectUri: string; state: string; codeChallenge: string }) => string;
  /** Throws ReauthRequiredError when the code is refused or a required scope was not granted. */
  exchangeCode: (request: {
    redirectUri: string;
    code: string;
    codeVerifier: string;
  }) => Promise<OAuthTokens>;
  /** Throws ReauthRequiredError when `refreshToken` is expired or revoked. */
  refreshTokens: (refreshToken: string) => Promise<OAuthTokens>;
  /** Succeeds when the tokens are already invalid, and when the vendor has no revocation endpoint. */
  revokeTokens: (tokens: Pick<OAuthTokens, 'accessToken' | 'refreshToken'>) => Promise<void>;
}
