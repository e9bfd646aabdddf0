import { type } from 'arktype';
import { createPrivateKey } from 'node:crypto';

export const positiveIntegerSchema = type('string.integer.parse').to('number > 0');

/** Parses an address such as `https://planner.example/` into its origin. */
export const originSchema = type('string').pipe((text, traversal) => {
  const url = URL.parse(text);
  return url !== null && /^https?:$/.test(url.protocol) && url.pathname === '/'
    ? url.origin
    : traversal.error('an http or https URL without a path');
});

export const sentryDsnSchema = type('string').narrow((text, traversal) => {
  const url = URL.parse(text);
  const isDsn = url !== null && /^https?:$/.test(url.protocol) && url.username !== '';
  return isDsn || traversal.mustBe('a Sentry DSN');
});

/** A PEM private key. Line breaks can be written as `\n`, since many hosts accept only one-line values. */
export const privateKeySchema = type('string').pipe((text, traversal) => {
  const pem = text.replaceAll('\\n', '\n');
  try {
    createPrivateKey(pem);
    return pem;
  } catch {
    return traversal.error('a PEM private key');
  }
});
