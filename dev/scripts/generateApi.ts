/** Writes the OpenAPI file and the app's API types. With --check, fails when either is stale. */
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import generateTypes, { astToString } from 'openapi-typescript';

import { writeGeneratedFile } from './generatedFile';
import { runCommand, runPython } from './python';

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
  writeGeneratedFile('server/openapi.yaml', schema, 'generate:api');
  writeGeneratedFile('src/api/generated/schema.ts', HEADER + types, 'generate:api');
});
