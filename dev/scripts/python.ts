import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

/** A missing tool or service. Commands print its message without a stack trace. */
export class PrerequisiteError extends Error {}

/** Returns the interpreter of the environment that Poetry installs into server/.venv. */
export function findPython(): string {
  const executable = process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python';
  const python = path.join(SERVER_DIRECTORY, '.venv', executable);
  if (!existsSync(python)) {
    throw new PrerequisiteError(
      "The server's packages are missing. Run: poetry --directory server install",
    );
  }
  return python;
}

/** Runs Python in server/ and throws unless it succeeds. */
export function runPython(args: string[], environment: NodeJS.ProcessEnv = {}): void {
  execFileSync(findPython(), args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DJANGO_SETTINGS_MODULE: 'config.settings.test', ...environment },
    stdio: 'inherit',
  });
}

/** Runs the body of a command and turns its failure into exit code 1. */
export function runCommand(main: () => void | Promise<void>): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(error instanceof PrerequisiteError ? error.message : error);
      process.exit(1);
    });
}
