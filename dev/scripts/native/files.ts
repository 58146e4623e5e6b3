import { readdirSync, readFileSync } from 'node:fs';

const BUILD_DIRECTORIES = new Set([
  'build',
  'Pods',
  'DerivedData',
  'xcuserdata',
  '.gradle',
  '.cxx',
]);

/** Lists the files under `directory`, without build output. Paths use forward slashes. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = `${directory}/${entry.name}`;
    if (!entry.isDirectory()) {
      return [entryPath];
    }
    return BUILD_DIRECTORIES.has(entry.name) ? [] : listFiles(entryPath);
  });
}

export function readText(file: string): string {
  return readFileSync(file, 'utf8');
}

/** Returns the first group of each match of `pattern`, which must be global. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]!);
}
