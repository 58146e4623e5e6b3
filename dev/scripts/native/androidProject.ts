import path from 'node:path';

import { listFiles, listMatches, readText } from './files';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_REFERENCE = /[">]@((?:color|drawable|layout|mipmap|string|style|xml)\/\w+)/g;
/** Resources of AppCompat that React Native's text field background uses. */
const LIBRARY_RESOURCE = /\/abc_/;

function listDeclaredResources(file: string): string[] {
  const type = path.basename(path.dirname(file)).split('-')[0];
  if (type !== 'values') {
    return [`${type}/${path.parse(file).name}`];
  }
  const declarations = readText(file).matchAll(/<(color|string|style) name="(\w+)"/g);
  return [...declarations].map(([, valueType, name]) => `${valueType}/${name}`);
}

/** Checks that the classes and resources that the XML files name exist. */
export function checkAndroidReferences(): string[] {
  const files = listFiles(MAIN_DIRECTORY);
  const resources = new Set(listFiles(`${MAIN_DIRECTORY}/res`).flatMap(listDeclaredResources));
  const classNames = files
    .filter((file) => file.endsWith('.kt'))
    .flatMap((file) => {
      const [packageName] = listMatches(readText(file), /^package (\S+)/gm);
      return listMatches(readText(file), /^class (\w+)/gm).map((name) => `${packageName}.${name}`);
    });

  const manifest = readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  const classProblems = listMatches(manifest, /android:name="(\.[\w.]+)"/g)
    .filter((name) => !classNames.includes(`app.pacemark${name}`))
    .map((name) => `AndroidManifest.xml names the missing class ${name}.`);
  const resourceProblems = files
    .filter((file) => file.endsWith('.xml'))
    .flatMap((file) =>
      listMatches(readText(file), RESOURCE_REFERENCE)
        .filter((name) => !resources.has(name) && !LIBRARY_RESOURCE.test(name))
        .map((name) => `${file} names the missing resource @${name}.`),
    );
  return [...classProblems, ...resourceProblems];
}
