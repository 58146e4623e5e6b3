import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import axios from 'axios';

import {
  findPython,
  PrerequisiteError,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
} from '../scripts/python';
import type { StackUrls } from '../signIn';
import { findFreePort, LOOPBACK, waitUntil } from './network';
import { startStandIns } from './standIns';

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres:///pacemark';

export interface BackendOptions {
  /** Uses and keeps the database at DATABASE_URL, instead of a temporary one beside it. */
  isPersistent?: boolean;
  isSeeded?: boolean;
  port?: number;
  /** The origin in links. Defaults to the server's own. */
  publicUrl?: string;
  /** Overrides of the server's settings. */
  environment?: Record<string, string>;
  /** Defaults to the production application. */
  asgiApplication?: string;
}

export interface Backend extends StackUrls {
  environment: NodeJS.ProcessEnv;
  /** Runs Python with the server's settings and packages. Resolves to its stdout. */
  runPython(args: string[]): Promise<string>;
  startServer(): Promise<void>;
  stopServer(signal?: NodeJS.Signals): Promise<void>;
  stop(): Promise<void>;
}

/** Creates and migrates a database, then starts the real server and its stand-ins on loopback. */
export async function startBackend(options: BackendOptions = {}): Promise<Backend> {
  const python = findPython();
  const port = options.port ?? (await findFreePort());
  const serverUrl = `http://${LOOPBACK}:${port}`;
  const suffix = options.isPersistent ? '' : `_tmp_${randomBytes(4).toString('hex')}`;
  const mediaDirectory = path.join(PROJECT_DIRECTORY, `.cache/media${suffix}`);
  const standIns = await startStandIns();
  const environment = {
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'config.settings.base',
    PYTHONPATH: [SERVER_DIRECTORY, PROJECT_DIRECTORY].join(path.delimiter),
    DATABASE_URL: DATABASE_URL.replace(/(\?|$)/, `${suffix}$1`),
    SECRET_KEY: 'local-development-key-never-used-in-production',
    DEBUG: 'true',
    PUBLIC_URL: options.publicUrl ?? serverUrl,
    // 10.0.2.2 is the host's loopback address as seen from an Android emulator.
    ALLOWED_HOSTS: `localhost,${LOOPBACK},10.0.2.2`,
    MEDIA_ROOT: mediaDirectory,
    DEFAULT_FROM_EMAIL: 'Pacemark <hello@pacemark.test>',
    MAGIC_LINKS_PER_ADDRESS_PER_HOUR: '1000',
    MAGIC_LINKS_PER_IP_PER_HOUR: '10000',
    ...standIns.environment,
    ...options.environment,
  };
  const processOptions = { cwd: SERVER_DIRECTORY, env: environment };
  let server: ChildProcess | null = null;
  const killServer = () => server?.kill('SIGKILL');

  const backend: Backend = {
    serverUrl,
    standInsUrl: standIns.url,
    environment,
    runPython: async (args) => (await promisify(execFile)(python, args, processOptions)).stdout,
    async startServer() {
      const application = options.asgiApplication ?? 'config.asgi:application';
      const flags = ['--host', LOOPBACK, '--port', String(port), '--log-level', 'warning'];
      const reload = options.isPersistent ? ['--reload'] : [];
      server = spawn(python, ['-m', 'uvicorn', application, ...flags, ...reload], {
        ...processOptions,
        stdio: ['ignore', 'inherit', 'inherit'],
      });
      await waitUntil('the server', () => axios.get(`${serverUrl}/api/v1/health`));
    },
    async stopServer(signal = 'SIGTERM') {
      if (server?.exitCode === null && server.kill(signal)) {
        await once(server, 'exit');
      }
      server = null;
    },
    async stop() {
      await backend.stopServer(options.isPersistent ? 'SIGTERM' : 'SIGKILL');
      process.off('exit', killServer);
      standIns.stop();
      if (!options.isPersistent) {
        await backend.runPython(['-m', 'dev.stack.database', 'drop']);
        rmSync(mediaDirectory, { recursive: true, force: true });
      }
    },
  };

  await backend.runPython(['-m', 'dev.stack.database', 'create']).catch(({ stderr }) => {
    standIns.stop();
    throw new PrerequisiteError(`Start PostgreSQL or set DATABASE_URL: ${String(stderr).trim()}`);
  });
  process.on('exit', killServer);
  try {
    await backend.runPython(['manage.py', 'migrate']);
    if (options.isSeeded) {
      await backend.runPython(['-m', 'dev.seed']);
    }
    await backend.startServer();
  } catch (error) {
    await backend.stop();
    throw error;
  }
  return backend;
}
