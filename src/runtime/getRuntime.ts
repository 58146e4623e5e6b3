import { type ApiClient, createApiClient } from '@/api/createApiClient';
import { createTranslator, type Translator } from '@/i18n/createTranslator';
import { createFormat, type Format } from '@/i18n/format';
import type { Services } from '@/platform/services';

import { createIncomingLinks, type IncomingLinks } from './createIncomingLinks';
import { createSession, type Session } from './createSession';

export interface Runtime {
  services: Services;
  session: Session;
  /** For the routes that need no session. */
  publicApi: ApiClient;
  incomingLinks: IncomingLinks;
  i18n: Translator;
  format: Format;
}

const runtimes = new WeakMap<Services, Runtime>();

/** Screens and headless handlers share one runtime, so one store writes each database. */
export function getRuntime(services: Services): Runtime {
  let runtime = runtimes.get(services);
  if (!runtime) {
    const { configuration, httpAdapter } = services;
    const i18n = createTranslator(configuration.locale);
    runtime = {
      services,
      session: createSession(services),
      publicApi: createApiClient({ ...configuration, httpAdapter }),
      incomingLinks: createIncomingLinks(services),
      i18n,
      format: createFormat(configuration.locale, i18n),
    };
    runtimes.set(services, runtime);
  }
  return runtime;
}
