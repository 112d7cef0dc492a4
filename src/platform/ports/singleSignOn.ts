export interface AuthorizationRequest {
  issuer: string;
  clientId: string;
  nonce: string;
}

export interface SingleSignOn {
  /**
   * Runs the OpenID Connect code flow with PKCE in a browser. The provider is
   * asked for a fresh login, because several people may share the device.
   * Rejects when the user cancels or the flow fails.
   */
  requestIdToken(request: AuthorizationRequest): Promise<string>;
}
