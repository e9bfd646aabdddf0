import { generateKeyPair } from 'jose';

const { privateKey: unpublishedKey } = await generateKeyPair('RS256');

/** Rows of a title and the argument of the fake issuer's `overrideNextToken`. */
export const INVALID_IDENTITY_TOKENS = [
  ['a forged signature', { signingKey: unpublishedKey }],
  ['a past expiry', { claims: { exp: Math.floor(Date.now() / 1000) - 60 } }],
  ['another audience', { claims: { aud: 'other-client' } }],
  ['another issuer', { claims: { iss: 'https://other.example' } }],
  ['another nonce', { claims: { nonce: 'other-nonce' } }],
];
