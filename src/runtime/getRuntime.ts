import { type ApiClient, createApiClient } from '@/api/createApiClient';
import { createTranslator, type Translator } from '@/i18n/createTranslator';
import type { Services } from '@/platform/services';

import { createSession, type Session } from './createSession';

export interface Runtime {
  services: Services;
  session: Session;
  /** For the routes that need no session. */
  publicApi: ApiClient;
  i18n: Translator;
}

const runtimes = new WeakMap<Services, Runtime>();

/** Screens and headless handlers share one runtime, so one store writes each database. */
export function getRuntime(services: Services): Runtime {
  let runtime = runtimes.get(services);
  if (!runtime) {
    const { configuration, httpAdapter } = services;
    runtime = {
      services,
      session: createSession(services),
      publicApi: createApiClient({ ...configuration, httpAdapter }),
      i18n: createTranslator(),
    };
    runtimes.set(services, runtime);
  }
  return runtime;
}
