/** Writes the OpenAPI file and the app's API types. With --check, fails when either is stale. */
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import generateTypes, { astToString } from 'openapi-typescript';

import { PrerequisiteError, PROJECT_DIRECTORY, runCommand, runPython } from './python';

const HEADER = '// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.\n\n';

function generateSchema(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'pacemark-openapi-'));
  const file = path.join(directory, 'openapi.yaml');
  runPython(['manage.py', 'spectacular', '--validate', '--fail-on-warn', '--file', file]);
  const schema = readFileSync(file, 'utf8');
  rmSync(directory, { recursive: true });
  return schema;
}

runCommand(async () => {
  const schema = generateSchema();
  const types = astToString(await generateTypes(schema, { defaultNonNullable: false }));
  const outputs = { 'server/openapi.yaml': schema, 'src/api/generated/schema.ts': HEADER + types };

  for (const [name, content] of Object.entries(outputs)) {
    const file = path.join(PROJECT_DIRECTORY, name);
    if (!process.argv.includes('--check')) {
      mkdirSync(path.dirname(file), { recursive: true });
      writeFileSync(file, content);
    } else if (readFileSync(file, 'utf8') !== content) {
      throw new PrerequisiteError(`${name} is stale. Run: npm run generate:api`);
    }
  }
});
