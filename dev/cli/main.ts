/** Runs the app's own rules on a file, to reproduce a bug report. */
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { type CliCommand, RefusalError } from './command';

async function runCli(): Promise<void> {
  const names = readdirSync(path.join(__dirname, 'commands')).map((file) => path.parse(file).name);
  const [name, ...args] = process.argv.slice(2);
  if (name === undefined || !names.includes(name)) {
    throw new RefusalError(`Usage: npm run cli -- <${names.join('|')}> [arguments]`);
  }
  const { run } = (await import(`./commands/${name}`)) as { run: CliCommand };
  console.log(JSON.stringify(await run(args), null, 2));
}

runCli().catch((error: unknown) => {
  console.error(error instanceof RefusalError ? error.message : error);
  process.exitCode = 1;
});
