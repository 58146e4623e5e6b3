import { v4 as createUuid } from 'uuid';

import { ApiError } from '@/api/apiError';

import type { RouteRequest, Router } from '../fakes/router';

export interface Accounts {
  /** Returns the id of the request's user, or throws a 401. */
  requireUser(request: RouteRequest): string;
  /** Returns the token of the link that was last sent to `email`. */
  readLinkToken(email: string): string | undefined;
}

/** Serves sign-in by e-mailed link, sign-out and account deletion. */
export function serveAccounts(router: Router, onDelete: (userId: string) => void): Accounts {
  const userIdsByEmail = new Map<string, string>();
  const links: { token: string; email: string; isUsed: boolean }[] = [];
  const sessions = new Map<string | null, { userId: string; email: string; isRevoked: boolean }>();

  function requireSession({ token }: RouteRequest) {
    if (token === null) {
      throw new ApiError('not_authenticated', 'The request has no session token.', 401);
    }
    const session = sessions.get(token);
    if (session && userIdsByEmail.get(session.email) !== session.userId) {
      throw new ApiError('account_deleted', 'The account was deleted.', 401);
    }
    if (!session || session.isRevoked) {
      throw new ApiError('session_expired', 'The session token is invalid or revoked.', 401);
    }
    return session;
  }

  router.on('post', '/api/v1/auth/magic-links', ({ body }) => {
    if (!/^\S+@\S+\.\S+$/.test(body.email)) {
      throw new ApiError('invalid', 'email is not an address.', 400, { email: ['invalid'] });
    }
    links.unshift({ token: createUuid(), email: body.email.toLowerCase(), isUsed: false });
    return undefined;
  });

  router.on('post', '/api/v1/auth/magic-links/redeem', ({ body }) => {
    const link = links.find(({ token }) => token === body.token);
    if (!link || link.isUsed) {
      throw new ApiError(link ? 'link_expired' : 'link_invalid', 'The link is unusable.', 400);
    }
    link.isUsed = true;
    const { email } = link;
    const userId = userIdsByEmail.get(email) ?? createUuid();
    const token = createUuid();
    userIdsByEmail.set(email, userId);
    sessions.set(token, { userId, email, isRevoked: false });
    return { userId, email, token };
  });

  router.on('delete', '/api/v1/auth/session', (request) => {
    requireSession(request).isRevoked = true;
    return undefined;
  });

  router.on('delete', '/api/v1/account', (request) => {
    const { userId, email } = requireSession(request);
    userIdsByEmail.delete(email);
    onDelete(userId);
    return undefined;
  });

  return {
    requireUser: (request) => requireSession(request).userId,
    readLinkToken: (email) => links.find((link) => link.email === email)?.token,
  };
}
