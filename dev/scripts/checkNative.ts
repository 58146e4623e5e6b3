/** Checks the phone projects as far as is possible without Xcode and the Android SDK. */
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { checkAndroidReferences } from './native/androidProject';
import { checkAutolinking, checkBundle, checkCodegen } from './native/reactNative';
import { checkSyntax } from './native/syntax';
import { checkXcodeProject } from './native/xcodeProject';

const outputDirectory = path.resolve('.cache/native');

/** Each check returns the problems that it found. */
const CHECKS: Record<string, () => string[]> = {
  'Swift, Kotlin, C++, XML, plist and JSON syntax': checkSyntax,
  'Android classes and resources': checkAndroidReferences,
  'Xcode project': checkXcodeProject,
  Autolinking: checkAutolinking,
  Codegen: () => checkCodegen(outputDirectory),
  'Android release bundle': () => checkBundle('android', outputDirectory),
  'iOS release bundle': () => checkBundle('ios', outputDirectory),
};

function runCheck(check: () => string[]): string[] {
  try {
    return check();
  } catch (error) {
    return [error instanceof Error ? error.message : String(error)];
  }
}

rmSync(outputDirectory, { recursive: true, force: true });
mkdirSync(outputDirectory, { recursive: true });

for (const [name, check] of Object.entries(CHECKS)) {
  const problems = runCheck(check);
  console.log(`${problems.length === 0 ? 'ok    ' : 'FAILED'} ${name}`);
  for (const problem of problems) {
    console.error(`       ${problem}`);
    process.exitCode = 1;
  }
}
