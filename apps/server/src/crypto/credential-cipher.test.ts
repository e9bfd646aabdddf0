import { randomBytes } from 'node:crypto';
import { createCredentialCipher } from './credential-cipher.ts';

const cipher = createCredentialCipher(randomBytes(32));

test.each(['', 'token', 'pässword 🔑'])('decrypt restores "%s"', (plaintext) => {
  expect(cipher.decrypt(cipher.encrypt(plaintext))).toBe(plaintext);
});

test('two encryptions of one plaintext differ', () => {
  expect(cipher.encrypt('token')).not.toBe(cipher.encrypt('token'));
});

test('altered ciphertext is refused', () => {
  const bytes = Buffer.from(cipher.encrypt('token'), 'base64');
  bytes[12] ^= 1;

  expect(() => cipher.decrypt(bytes.toString('base64'))).toThrow('unable to authenticate');
});

test('another key is refused', () => {
  const otherCipher = createCredentialCipher(randomBytes(32));

  expect(() => otherCipher.decrypt(cipher.encrypt('token'))).toThrow('unable to authenticate');
});
