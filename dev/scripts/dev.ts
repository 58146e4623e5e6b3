/** Starts the server, its stand-ins, Metro and the preview. Ctrl-C stops them all. */
import { spawn } from 'node:child_process';

import { DEMO_EMAIL, EMPTY_EMAIL } from '../signIn';
import { findFreePort, LOOPBACK } from '../stack/network';
import { startBackend } from '../stack/startBackend';
import { createViteConfiguration, PREVIEW_BASE } from '../stack/viteConfiguration';
import { PrerequisiteError, PROJECT_DIRECTORY, runCommand } from './python';

function reservePort(variable: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variable] ?? defaultPort);
  return findFreePort(port).catch(() => {
    throw new PrerequisiteError(`Port ${port} is in use. Free it or set ${variable}.`);
  });
}

runCommand(async () => {
  const serverPort = await reservePort('SERVER_PORT', 8000);
  const previewPort = await reservePort('PREVIEW_PORT', 5173);
  const metroPort = await reservePort('METRO_PORT', 8081);

  const publicUrl = `http://${LOOPBACK}:${previewPort}`;
  const backend = await startBackend({
    isPersistent: true,
    isSeeded: true,
    port: serverPort,
    publicUrl,
  });
  const { createServer } = await import('vite');
  const preview = await createServer(createViteConfiguration(previewPort, backend));
  await preview.listen();
  const metro = spawn(
    process.execPath,
    ['node_modules/react-native/cli.js', 'start', '--no-interactive', '--port', String(metroPort)],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );

  console.log(`
  Preview and inbox  ${publicUrl}${PREVIEW_BASE}
  Server             ${backend.serverUrl}
  Metro              http://${LOOPBACK}:${metroPort}
  Test accounts      ${DEMO_EMAIL}, ${EMPTY_EMAIL}
`);

  async function stopAll(): Promise<void> {
    metro.kill();
    await Promise.all([preview.close(), backend.stop()]);
    process.exit(0);
  }
  process.once('SIGINT', stopAll);
  process.once('SIGTERM', stopAll);
});
