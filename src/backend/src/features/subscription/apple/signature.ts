import { X509Certificate } from 'node:crypto'
import { X509Certificate as ParsedCertificate } from '@peculiar/x509'
import { decodeProtectedHeader, jwtVerify } from 'jose'
import { z } from 'zod'
import { sha256 } from '../../../platform/tokens'

/** The SHA-256 of Apple Root CA - G3, which is valid until 2039. */
export const APPLE_ROOT = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179'

// Any developer can get a certificate under that root. Only these marks are the App Store's own.
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1'
const LEAF_MARK = '1.2.840.113635.100.6.11.1'

const certificate = z.base64().transform((der) => new X509Certificate(Buffer.from(der, 'base64')))
const chainSchema = z.tuple([certificate, certificate, certificate])
const datedSchema = z.looseObject({ signedDate: z.number() })

function hasMark({ raw }: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(new Uint8Array(raw)).getExtension(oid) !== null
}

function isIssuedBy(subject: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey)
}

function wasValid({ validFrom, validTo }: X509Certificate, at: number): boolean {
  return Date.parse(validFrom) <= at && at <= Date.parse(validTo)
}

/** The payload of a JWS that the App Store has signed. Rejects any other. */
export async function readSigned(jws: string, rootSha256: string): Promise<object> {
  const chain = chainSchema.parse(decodeProtectedHeader(jws).x5c)
  const [leaf, intermediate, root] = chain
  if (sha256(root.raw) !== rootSha256) throw new Error('The root is not the pinned one')
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate))
    throw new Error('The certificate chain is broken')
  if (!hasMark(intermediate, INTERMEDIATE_MARK) || !hasMark(leaf, LEAF_MARK))
    throw new Error("The certificates are not the App Store's")

  const verified = await jwtVerify(jws, leaf.publicKey, { algorithms: ['ES256'] })
  const payload = datedSchema.parse(verified.payload)
  // At signing and not now, since a restored purchase can be older than its certificate's life.
  if (!chain.every((link) => wasValid(link, payload.signedDate)))
    throw new Error('A certificate was not valid at signing')
  return payload
}
