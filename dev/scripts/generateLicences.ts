/** Writes the notices that the Licences screen shows. With --check, fails when they are stale. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { writeGeneratedFile } from './generatedFile';
import { PROJECT_DIRECTORY, runCommand } from './python';

const FONT_LICENCE_SUFFIX = '-OFL.txt';

function readText(...segments: string[]): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, ...segments), 'utf8').trim();
}

function readPackageNotice(name: string) {
  const { license } = JSON.parse(readText('node_modules', name, 'package.json'));
  const files = readdirSync(path.join(PROJECT_DIRECTORY, 'node_modules', name)).sort();
  const file = files.find((candidate) => /^licen[cs]e/i.test(candidate));
  return { name, licence: license, text: file ? readText('node_modules', name, file) : '' };
}

runCommand(() => {
  const packages = Object.keys(JSON.parse(readText('package.json')).dependencies);
  const fonts = readdirSync(path.join(PROJECT_DIRECTORY, 'assets/licenses'))
    .sort()
    .map((file) => ({
      name: file.replace(FONT_LICENCE_SUFFIX, ''),
      licence: 'OFL-1.1',
      text: readText('assets/licenses', file),
    }));
  const notices = [...fonts, ...packages.map(readPackageNotice)];
  writeGeneratedFile(
    'assets/notices.json',
    `${JSON.stringify(notices, null, 2)}\n`,
    'generate:licences',
  );
});
