import * as openid from 'openid-client';

const REQUEST_TIMEOUT_SECONDS = 10;

/** Returns a configuration with a request timeout. It allows HTTP only when the issuer itself uses HTTP. */
export function createOpenidConfiguration(
  { metadata, clientId }: { metadata: openid.ServerMetadata; clientId: string },
  clientSecret?: string,
  clientAuthentication?: openid.ClientAuth,
): openid.Configuration {
  const configuration = new openid.Configuration(metadata, clientId, clientSecret, clientAuthentication);
  configuration.timeout = REQUEST_TIMEOUT_SECONDS;
  if (new URL(metadata.issuer).protocol === 'http:') {
    openid.allowInsecureRequests(configuration);
  }
  return configuration;
}
