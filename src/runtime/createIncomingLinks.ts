import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/platform/core';
import type { Services } from '@/platform/services';

export const APP_URL_PREFIX = 'pacemark://';

const PENDING_PATH_KEY = 'pendingPath';
const SIGN_IN_PATH = /^sign-in\/([\w-]+)/;

interface IncomingLinksState {
  /** The token of an opened sign-in link. */
  signInToken: string | null;
  /** The screen to open once the user is signed in, such as `books/<id>`. */
  pendingPath: string | null;
}

export interface IncomingLinks {
  store: StoreApi<IncomingLinksState>;
  /** Receives the links that the system delivers, until the result is called. */
  listen(): Unsubscribe;
  /** Queues an app link or a link to the server. Returns false for any other URL. */
  receive(url: string): boolean;
  clearSignInToken(): void;
  clearPendingPath(): void;
}

export function createIncomingLinks(services: Services): IncomingLinks {
  const store = createStore<IncomingLinksState>(() => ({ signInToken: null, pendingPath: null }));
  const prefixes = [APP_URL_PREFIX, `${services.configuration.serverUrl}/`];
  // The path is stored because the system can end the app while the user fetches a sign-in link.
  // A failed write costs only that, so it is ignored.
  const storage = services.openStorage('device');
  const ignoreFailure = () => undefined;

  function receive(url: string): boolean {
    const prefix = prefixes.find((candidate) => url.startsWith(candidate));
    if (prefix === undefined) {
      return false;
    }
    const path = url.slice(prefix.length);
    const signInToken = SIGN_IN_PATH.exec(path)?.[1];
    if (signInToken) {
      store.setState({ signInToken });
    } else {
      storage.setMany({ [PENDING_PATH_KEY]: path }).catch(ignoreFailure);
      store.setState({ pendingPath: path });
    }
    return true;
  }

  async function receiveInitialLinks(): Promise<void> {
    const stored = await storage.getMany([PENDING_PATH_KEY]).catch(ignoreFailure);
    store.setState(({ pendingPath }) => ({
      pendingPath: pendingPath ?? stored?.[PENDING_PATH_KEY] ?? null,
    }));
    const url = await services.links.getInitialUrl();
    if (url) {
      receive(url);
    }
  }

  return {
    store,
    receive,
    listen() {
      void receiveInitialLinks();
      return services.links.subscribe(receive);
    },
    clearSignInToken: () => store.setState({ signInToken: null }),
    clearPendingPath() {
      storage.removeMany([PENDING_PATH_KEY]).catch(ignoreFailure);
      store.setState({ pendingPath: null });
    },
  };
}
