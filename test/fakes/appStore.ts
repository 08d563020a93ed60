import { hash } from 'node:crypto'
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509'
import { SignJWT } from 'jose'

const mark = (oid: string) => new Extension(oid, false, new Uint8Array([5, 0]))
const AUTHORITY = new BasicConstraintsExtension(true, undefined, true)
const INTERMEDIATE_MARK = mark('1.2.840.113635.100.6.2.1')
const LEAF_MARK = mark('1.2.840.113635.100.6.11.1')

async function issue(subject: string, namedCurve: string, issuer, fields) {
  const keys = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve }, true, ['sign'])
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    ...fields,
  })
  return { subject, privateKey: keys.privateKey, der: Buffer.from(certificate.rawData) }
}

/** A certificate chain shaped like the App Store's, with a root of its own. */
export async function createSigner({
  root = undefined,
  intermediateIsAuthority = true,
  intermediateIsMarked = true,
  leafIsMarked = true,
  leafEndsAt = new Date('2049-01-01'),
} = {}) {
  root ??= await issue('CN=Test root', 'P-384', undefined, { extensions: [AUTHORITY] })
  const intermediate = await issue('CN=Test intermediate', 'P-384', root, {
    extensions: [
      intermediateIsAuthority && AUTHORITY,
      intermediateIsMarked && INTERMEDIATE_MARK,
    ].filter(Boolean),
  })
  const leaf = await issue('CN=Test leaf', 'P-256', intermediate, {
    extensions: leafIsMarked ? [LEAF_MARK] : [],
    notAfter: leafEndsAt,
  })
  const chain = [leaf, intermediate, root].map(({ der }) => der.toString('base64'))
  return {
    root,
    chain,
    rootSha256: hash('sha256', root.der),
    sign: (payload: object, x5c = chain) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  }
}
