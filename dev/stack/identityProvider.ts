/** A local stand-in for Apple and Google. It signs real ID tokens and serves their public key. */
import { createHash, generateKeyPair, randomUUID, sign } from 'node:crypto';
import type { RequestListener } from 'node:http';
import { promisify } from 'node:util';

import type { AppleCredential } from '@/platform/signIn';

const APPLE_CLIENT_ID = 'app.pacemark';
const GOOGLE_CLIENT_ID = 'local-google-client';
const TOKEN_LIFETIME_SECONDS = 600;

export interface IdentityProvider {
  /** The settings that point the server at this provider. */
  environment: Record<string, string>;
  handleRequest: RequestListener;
}

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export async function createIdentityProvider(url: string): Promise<IdentityProvider> {
  const signingKeys = await promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  const teamKeys = await promisify(generateKeyPair)('ec', { namedCurve: 'P-256' });
  const header = { alg: 'RS256', kid: randomUUID() };

  function signIdToken(claims: object): string {
    const iat = Math.floor(Date.now() / 1000);
    const payload = { ...claims, iat, exp: iat + TOKEN_LIFETIME_SECONDS };
    const content = `${encodeSegment(header)}.${encodeSegment(payload)}`;
    const signature = sign('sha256', Buffer.from(content), signingKeys.privateKey);
    return `${content}.${signature.toString('base64url')}`;
  }

  function issueCredential(query: URLSearchParams): AppleCredential {
    const { provider, email = '', name = '' } = Object.fromEntries(query);
    const nonce = randomUUID();
    const providerClaims =
      provider === 'apple'
        ? {
            iss: 'https://appleid.apple.com',
            aud: APPLE_CLIENT_ID,
            nonce: createHash('sha256').update(nonce).digest('hex'),
          }
        : { iss: 'https://accounts.google.com', aud: GOOGLE_CLIENT_ID, hd: 'pacemark.test', name };
    const idToken = signIdToken({ ...providerClaims, sub: email, email, email_verified: true });
    return { idToken, nonce, authorizationCode: randomUUID(), name };
  }

  const routes: Record<string, (query: URLSearchParams) => object> = {
    '/authorize': issueCredential,
    '/auth/keys': () => ({
      keys: [{ ...signingKeys.publicKey.export({ format: 'jwk' }), ...header }],
    }),
    '/auth/token': () => ({ refresh_token: randomUUID() }),
    '/auth/revoke': () => ({}),
  };

  return {
    environment: {
      GOOGLE_CLIENT_IDS: GOOGLE_CLIENT_ID,
      GOOGLE_JWKS_URL: `${url}/auth/keys`,
      APPLE_CLIENT_IDS: APPLE_CLIENT_ID,
      APPLE_API_URL: url,
      APPLE_TEAM_ID: 'LOCALTEAM',
      APPLE_KEY_ID: 'LOCALKEY',
      APPLE_PRIVATE_KEY: teamKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    },
    handleRequest(request, response) {
      const { pathname, searchParams } = new URL(request.url ?? '', url);
      const route = routes[pathname.replace(new URL(url).pathname, '')];
      response.writeHead(route ? 200 : 404, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify(route?.(searchParams) ?? {}));
    },
  };
}
