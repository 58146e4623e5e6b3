/** The checks that run React Native's own build tools. */
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { readText } from './files';

const CLI = 'node_modules/react-native/cli.js';
const HERMESC_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const MAX_WORKER_COUNT = 2;

interface LinkedDependency {
  platforms: { android: object | null; ios: object | null };
}

/** Returns stdout. A failure throws an error that includes stderr. */
function runFile(file: string, parameters: string[]): string {
  return execFileSync(file, parameters, { encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 28 });
}

function runScript(script: string, ...parameters: string[]): string {
  return runFile(process.execPath, [script, ...parameters]);
}

/** Checks that each dependency with a podspec or a Gradle project is linked on that platform. */
export function checkAutolinking(): string[] {
  const configuration = JSON.parse(runScript(CLI, 'config'));
  const linked: Record<string, LinkedDependency | undefined> = configuration.dependencies;
  const names = Object.keys(JSON.parse(readText('package.json')).dependencies);

  return names
    .filter((name) => name !== 'react-native')
    .flatMap((name) => {
      const directory = `node_modules/${name}`;
      const hasNativeCode = {
        android: ['build.gradle', 'build.gradle.kts'].some((file) =>
          existsSync(`${directory}/android/${file}`),
        ),
        ios: readdirSync(directory).some((file) => file.endsWith('.podspec')),
      };
      return (['android', 'ios'] as const)
        .filter((platform) => hasNativeCode[platform] && !linked[name]?.platforms[platform])
        .map((platform) => `${name} is not linked on ${platform}.`);
    });
}

/** Generates the native interfaces of the app and its libraries, and looks for the app's own. */
export function checkCodegen(outputDirectory: string): string[] {
  const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  runScript(
    script,
    '--path',
    process.cwd(),
    '--targetPlatform',
    'all',
    '--outputPath',
    outputDirectory,
  );
  const generated = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  return ['PacemarkSpecs.h', 'PacemarkSpecsJSI.h']
    .filter((header) => !generated.some((file) => path.basename(file) === header))
    .map((header) => `Codegen did not write ${header}.`);
}

/** Builds the release bundle, compiles it to bytecode, and checks which files went into it. */
export function checkBundle(platform: 'android' | 'ios', outputDirectory: string): string[] {
  const bundle = path.join(outputDirectory, `${platform}.js`);
  const options = {
    platform,
    dev: false,
    // Hermes builds are not minified.
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
    'max-workers': MAX_WORKER_COUNT,
  };
  runScript(CLI, 'bundle', ...Object.entries(options).map(([name, value]) => `--${name}=${value}`));

  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_PLATFORM[process.platform]}`;
  runFile(hermesc, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);

  const sources: string[] = JSON.parse(readText(`${bundle}.map`)).sources;
  return sources
    .map((source) => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter((source) =>
      /^(dev|tests|benchmarks|node_modules\/react-(dom|native-web))\//.test(source),
    )
    .map((source) => `The ${platform} bundle contains ${source}.`);
}
