import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PrerequisiteError, PROJECT_DIRECTORY } from './python';

/** Writes `content`. With --check, writes nothing and throws when the file differs from it. */
export function writeGeneratedFile(name: string, content: string, npmScript: string): void {
  const file = path.join(PROJECT_DIRECTORY, name);
  if (!process.argv.includes('--check')) {
    writeFileSync(file, content);
  } else if (readFileSync(file, 'utf8') !== content) {
    throw new PrerequisiteError(`${name} is stale. Run: npm run ${npmScript}`);
  }
}
