import 'reflect-metadata'
import { X509Certificate } from 'node:crypto'
import * as x509 from '@peculiar/x509'
import { CompactSign } from 'jose'

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }
const ASN1_NULL = Uint8Array.of(5, 0)

type Link = { certificate: x509.X509Certificate; keys: CryptoKeyPair }
type Traits = { ca?: boolean; mark?: string; notAfter?: string; issuer?: Link }

async function issue(name: string, { ca = true, mark, notAfter = '2040', issuer }: Traits) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify'])
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020'),
    notAfter: new Date(notAfter),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new x509.BasicConstraintsExtension(ca, undefined, true),
      ...(mark ? [new x509.Extension(mark, false, ASN1_NULL)] : []),
    ],
  })
  return { certificate, keys }
}

/** A certificate chain with the form of Apple's. Traits spoil one link of it. */
export async function createChain(given: { root?: Link; middle?: Traits; leaf?: Traits } = {}) {
  const root = given.root ?? (await issue('Test Root', {}))
  const middle = await issue('Test Intermediate', {
    issuer: root,
    mark: '1.2.840.113635.100.6.2.1',
    ...given.middle,
  })
  const leaf = await issue('Test Store', {
    issuer: middle,
    ca: false,
    mark: '1.2.840.113635.100.6.11.1',
    ...given.leaf,
  })
  const { fingerprint256 } = new X509Certificate(root.certificate.toString('pem'))
  return {
    root,
    middle,
    leaf,
    rootFingerprint: fingerprint256.replaceAll(':', ''),
    sign: (payload: object, links = [leaf, middle, root]) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({
          alg: 'ES256',
          x5c: links.map((link) => link.certificate.toString('base64')),
        })
        .sign(leaf.keys.privateKey),
  }
}
