import { randomUUID } from 'node:crypto';

import axios, { type AxiosAdapter } from 'axios';

import { createApiClient } from '@/api/createApiClient';

import { createMemoryServer } from '../../../dev/memoryServer/createMemoryServer';
import { readLatestLink } from '../../../dev/signIn';
import type { Backend } from '../../../dev/stack/startBackend';

/** The in-memory server or Django, behind one interface. */
export interface TestServer {
  serverUrl: string;
  httpAdapter: AxiosAdapter;
  readLinkToken(email: string): Promise<string>;
}

export function connectToMemoryServer(server = createMemoryServer()): TestServer {
  return {
    serverUrl: 'https://pacemark.test',
    httpAdapter: server.router.adapter,
    readLinkToken: async (email) => server.readLinkToken(email)!,
  };
}

export function connectToBackend({ serverUrl, standInsUrl }: Backend): TestServer {
  return {
    serverUrl,
    httpAdapter: axios.getAdapter('http'),
    readLinkToken: async (email) => (await readLatestLink(standInsUrl, email)).split('/').at(-1)!,
  };
}

export function createEmail() {
  return `reader-${randomUUID()}@pacemark.test`;
}

/** Starts a session, by default of a new account. */
export async function signIn(server: TestServer, email = createEmail()) {
  const publicApi = createApiClient(server);
  await publicApi.post('/api/v1/auth/magic-links', { body: { email } });
  const body = { token: await server.readLinkToken(email) };
  const credentials = await publicApi.post('/api/v1/auth/magic-links/redeem', { body });
  return { ...credentials, email, api: createApiClient({ ...server, token: credentials.token }) };
}
