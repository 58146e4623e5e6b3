import { existsSync } from 'node:fs';
import path from 'node:path';

import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from 'plist';

import { listFiles, readText } from './files';

const APP_TARGET_NAME = 'Pacemark';

/** The source and resource files that the target builds, relative to the project root. */
function listTargetFiles(target: PBXNativeTarget): string[] {
  return [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap((phase) => phase.props.files)
    .map((file) => file.props.fileRef)
    .filter(PBXFileReference.is)
    .map((reference) => path.relative('.', reference.getRealPath()));
}

function checkTarget(target: PBXNativeTarget): string[] {
  const settings = target.getDefaultConfiguration().props.buildSettings;
  const infoFile = `ios/${settings.INFOPLIST_FILE}`;
  const files = listTargetFiles(target);
  const { UIAppFonts = [] } = plist.parse(readText(infoFile)) as { UIAppFonts?: string[] };
  return [
    ...[...files, `ios/${settings.CODE_SIGN_ENTITLEMENTS}`]
      .filter((file) => !existsSync(file))
      .map((file) => `${target.props.name} refers to the missing file ${file}.`),
    ...UIAppFonts.filter((font) => !files.some((file) => path.basename(file) === font)).map(
      (font) => `${infoFile} lists ${font}, which ${target.props.name} does not copy.`,
    ),
  ];
}

/** Checks that the project and the files on disk agree, and that the app embeds its extensions. */
export function checkXcodeProject(): string[] {
  const project = XcodeProject.open(path.resolve('ios/Pacemark.xcodeproj/project.pbxproj'));
  const targets = project.rootObject.props.targets.filter(PBXNativeTarget.is);
  const app = targets.find((target) => target.props.name === APP_TARGET_NAME)!;
  const builtFiles = new Set(targets.flatMap(listTargetFiles));
  const appInputs = app.props.buildPhases.flatMap((phase) => phase.props.files);

  return [
    ...targets.flatMap(checkTarget),
    ...['ios', 'cpp', 'assets/fonts']
      .flatMap(listFiles)
      .filter((file) => /\.(swift|mm|cpp|ttf)$/.test(file) && !builtFiles.has(path.normalize(file)))
      .map((file) => `No target includes ${file}.`),
    ...targets
      .filter((target) => target !== app)
      .filter(
        ({ props }) => !appInputs.some((file) => file.props.fileRef === props.productReference),
      )
      .map((target) => `The app does not embed ${target.props.name}.`),
  ];
}
