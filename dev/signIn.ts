/** Signs in through the server's real routes, reading the link from the local inbox. */
import type { Credentials } from '@/runtime/openAccount';

export const DEMO_EMAIL = 'demo@pacemark.test';
export const EMPTY_EMAIL = 'empty@pacemark.test';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface StackUrls {
  serverUrl: string;
  standInsUrl: string;
}

async function requestJson<Body>(url: string, body?: object): Promise<Body> {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(
    url,
    body && { method: 'POST', headers, body: JSON.stringify(body) },
  );
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null') as Body;
}

/** Newest first. */
export function listMessages(standInsUrl: string): Promise<InboxMessage[]> {
  return requestJson(`${standInsUrl}/dev/inbox`);
}

export function findLink(message: InboxMessage): string | undefined {
  return /https?:\/\/\S+/.exec(message.text)?.[0];
}

export async function readLatestLink(standInsUrl: string, email: string): Promise<string> {
  const message = (await listMessages(standInsUrl)).find(({ to }) => to === email);
  const link = message && findLink(message);
  if (!link) {
    throw new Error(`The inbox holds no link for ${email}.`);
  }
  return link;
}

export async function signIn(urls: StackUrls, email: string): Promise<Credentials> {
  await requestJson(`${urls.serverUrl}/api/v1/auth/magic-links`, { email });
  const token = (await readLatestLink(urls.standInsUrl, email)).split('/').at(-1);
  return requestJson(`${urls.serverUrl}/api/v1/auth/magic-links/redeem`, { token });
}
