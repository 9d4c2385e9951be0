import type { FastifyInstance } from 'fastify'
import type { Context } from '../context'
import type { Environment } from '../environment'

const APP_ID = 'qa.nabda.app'

/** Whom a passkey is for, and where it may be used. iOS gives the site's origin as its own. */
export function relyingParty(env: Environment): { expectedRPID: string; expectedOrigin: string[] } {
  const site = new URL(env.PUBLIC_URL)
  const androidApps = env.ANDROID_CERT_SHA256.map(
    (hex) => `android:apk-key-hash:${Buffer.from(hex, 'hex').toString('base64url')}`,
  )
  return { expectedRPID: site.hostname, expectedOrigin: [site.origin, ...androidApps] }
}

/** The files by which each phone learns that the app may use this site's passkeys. */
export function serveAppLinks(app: FastifyInstance, { env }: Context): void {
  if (env.APPLE_TEAM_ID) {
    app.get('/.well-known/apple-app-site-association', () => ({
      webcredentials: { apps: [`${env.APPLE_TEAM_ID}.${APP_ID}`] },
    }))
  }
  if (env.ANDROID_CERT_SHA256.length > 0) {
    const fingerprints = env.ANDROID_CERT_SHA256.map((hex) => hex.replace(/..(?!$)/g, '$&:'))
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ])
  }
}
