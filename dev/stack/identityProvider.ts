import type { RequestListener } from 'node:http';

export interface IdentityProvider {
  environment: Record<string, string>;
  handleRequest: RequestListener;
}

export const createIdentityProvider: (url: string) => Promise<IdentityProvider> = async () => ({
  environment: {},
  handleRequest: (_, response) => response.writeHead(404).end(),
});
