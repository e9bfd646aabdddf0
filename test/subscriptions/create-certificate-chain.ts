import { SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';
import { generateKeyPairSync } from 'node:crypto';

const CA_EXTENSION = { extname: 'basicConstraints', cA: true };
// Apple's library requires these marker extensions.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

/** Without `issuer`, the certificate is self-signed. */
function createCertificate(name, extensions, issuer = undefined) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: (issuer?.privateKey ?? privateKey).export({ type: 'pkcs8', format: 'pem' }),
  });
  return { name, privateKey, der: Buffer.from(certificate.getEncodedHex(), 'hex') };
}

/** Generates a root, an intermediate and a leaf certificate, and signs payloads as the App Store does. */
export function createCertificateChain() {
  const root = createCertificate('Test Root', [CA_EXTENSION]);
  const intermediate = createCertificate('Test Intermediate', [CA_EXTENSION, INTERMEDIATE_EXTENSION], root);
  const leaf = createCertificate('Test Leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: (payload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
