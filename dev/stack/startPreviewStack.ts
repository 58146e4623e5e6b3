import { rmSync } from 'node:fs';

import { findFreePort, LOOPBACK } from './network';
import { type Backend, startBackend } from './startBackend';
import { createViteConfiguration } from './viteConfiguration';

export interface PreviewStack {
  /** Serves the preview, the server and the stand-ins. */
  origin: string;
  backend: Backend;
  stop(): Promise<void>;
}

/** Serves a build of the preview against a seeded temporary database. */
export async function startPreviewStack(): Promise<PreviewStack> {
  const { build, preview } = await import('vite');
  const port = await findFreePort();
  const origin = `http://${LOOPBACK}:${port}`;
  const backend = await startBackend({ isSeeded: true, publicUrl: origin });
  const configuration = createViteConfiguration(port, backend);
  try {
    await build(configuration);
    // Closing a page resets its proxied socket, which Vite would log as an error.
    const server = await preview({ ...configuration, logLevel: 'silent' });
    return {
      origin,
      backend,
      async stop() {
        await Promise.all([server.close(), backend.stop()]);
        rmSync(configuration.build!.outDir!, { recursive: true, force: true });
      },
    };
  } catch (error) {
    await backend.stop();
    throw error;
  }
}
