import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort, LOOPBACK, waitUntil } from '../../stack/network';
import { PrerequisiteError } from '../python';

/** A PostgreSQL server of the caller's own, which no other program uses. */
export interface Cluster {
  databaseUrl: string;
  start(): Promise<void>;
  /** SIGINT is a clean shutdown. SIGQUIT is a crash, which the next start recovers from. */
  stop(signal: 'SIGINT' | 'SIGQUIT'): Promise<void>;
  remove(): Promise<void>;
}

function readOutput(command: string, ...args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8' }).trim();
}

function findBinaryDirectory(): string {
  try {
    return readOutput('pg_config', '--bindir');
  } catch {
    throw new PrerequisiteError("Add PostgreSQL's pg_config to PATH.");
  }
}

/** PostgreSQL refuses to run as root. */
function findOwner(): { uid: number; gid: number } | undefined {
  const readId = (flag: string) => Number(readOutput('id', flag, 'nobody'));
  return process.getuid?.() === 0 ? { uid: readId('-u'), gid: readId('-g') } : undefined;
}

/** Creates a cluster in a temporary directory and starts it on a free loopback port. */
export async function startCluster(): Promise<Cluster> {
  const binaryDirectory = findBinaryDirectory();
  const getBinary = (name: string) => path.join(binaryDirectory, name);
  const owner = findOwner();
  const port = String(await findFreePort());
  const password = randomBytes(16).toString('hex');
  const directory = mkdtempSync(path.join(tmpdir(), 'pacemark-cluster-'));
  const options = { cwd: directory, ...owner };
  let server: ChildProcess | null = null;
  const killServer = () => server?.kill('SIGQUIT');

  const cluster: Cluster = {
    databaseUrl: `postgres://pacemark:${password}@${LOOPBACK}:${port}/pacemark`,
    async start() {
      const args = ['-D', 'data', '-h', LOOPBACK, '-p', port, '-k', ''];
      server = spawn(getBinary('postgres'), args, { ...options, stdio: 'ignore' });
      await waitUntil('PostgreSQL', () =>
        readOutput(getBinary('pg_isready'), '-h', LOOPBACK, '-p', port),
      );
    },
    async stop(signal) {
      if (server?.exitCode === null && server.kill(signal)) {
        await once(server, 'exit');
      }
      server = null;
    },
    async remove() {
      await cluster.stop('SIGQUIT');
      process.off('exit', killServer);
      rmSync(directory, { recursive: true, force: true });
    },
  };

  process.on('exit', killServer);
  try {
    writeFileSync(path.join(directory, 'password'), password);
    if (owner) {
      chownSync(directory, owner.uid, owner.gid);
    }
    const authentication = ['-U', 'pacemark', '--auth=scram-sha-256', '--pwfile=password'];
    const encoding = ['--encoding=UTF8', '--no-locale'];
    execFileSync(getBinary('initdb'), ['-D', 'data', ...authentication, ...encoding], options);
    await cluster.start();
  } catch (error) {
    await cluster.remove();
    throw error;
  }
  return cluster;
}
