import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { APP, inScratchFolder, runExpo } from './project';

/** The text of the generated project's settings, by path. */
export type ProjectFiles = Record<string, string>;

export interface LinkedPackage {
  modules: { class: string }[];
  reactDelegateHandlers: string[];
}

const plist: typeof import('@expo/plist').default = createRequire(join(APP, 'package.json'))('@expo/plist').default;

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins'];
const TARGETS = { app: 'PhotoCleaner', extension: 'expo-sharing-extension' };
const NEEDED_CLASSES = [
  'PhotoEngineModule',
  'KeyboardRootHandler',
  'MediaLibraryNextModule',
  'SharingModule',
  'ExpoIapModule',
];

/** Works on a copy, which leaves a developer's own app/ios alone. */
export function prebuild(): ProjectFiles {
  return inScratchFolder((folder) => {
    for (const input of PREBUILD_INPUTS) cpSync(join(APP, input), join(folder, input), { recursive: true });
    runExpo('cli', ['prebuild', '--platform', 'ios', '--no-install'], folder);
    const paths = readdirSync(join(folder, 'ios'), { recursive: true, encoding: 'utf8' });
    return Object.fromEntries(
      paths
        .filter((path) => /\.(plist|entitlements|xcprivacy|pbxproj)$/.test(path))
        .map((path) => [path, readFileSync(join(folder, 'ios', path), 'utf8')]),
    );
  });
}

export function inspectProject(files: ProjectFiles): void {
  const textOf = (path: string): string => files[path] ?? assert.fail(`Prebuild wrote no ${path}.`);
  const app = plist.parse(textOf(`${TARGETS.app}/Info.plist`));
  const extension = plist.parse(textOf(`${TARGETS.extension}/Info.plist`));
  const updates = plist.parse(textOf(`${TARGETS.app}/Supporting/Expo.plist`));
  const project = textOf(`${TARGETS.app}.xcodeproj/project.pbxproj`);

  assert.ok(project.includes('com.apple.product-type.app-extension'), 'There is no share extension target.');
  assert.ok(project.includes('.appex in Embed'), 'The app does not embed the share extension.');
  assert.ok(!/TARGETED_DEVICE_FAMILY = (?!"1,2")/.test(project), 'A target is not for both iPhone and iPad.');
  assert.ok(updates.EXUpdatesEnabled === false, 'The updates service is on.');
  for (const key of ['NSPhotoLibraryUsageDescription', 'NSPhotoLibraryAddUsageDescription']) {
    assert.ok(app[key]?.startsWith(app.CFBundleDisplayName), `${key} is not our own permission text.`);
  }

  const rule = extension.NSExtension.NSExtensionAttributes.NSExtensionActivationRule;
  const schemes = app.CFBundleURLTypes.flatMap((type: { CFBundleURLSchemes: string[] }) => type.CFBundleURLSchemes);
  assert.ok(rule.NSExtensionActivationSupportsImageWithMaxCount > 1, 'The share extension does not take photos.');
  assert.ok(schemes.includes(extension.MainTargetUrlScheme), 'The share extension cannot open the app.');
  assert.ok(extension.CFBundleDisplayName === app.CFBundleDisplayName, "The share extension lacks the app's name.");

  for (const target of Object.values(TARGETS)) {
    const groups = plist.parse(textOf(`${target}/${target}.entitlements`))['com.apple.security.application-groups'];
    const isInGroup = [app.ExpoShareIntoAppGroupId, extension.AppGroupId].every((group) => groups?.includes(group));
    assert.ok(isInGroup, `${target} is not in the app group.`);
    const privacy = plist.parse(textOf(`${target}/PrivacyInfo.xcprivacy`));
    assert.ok(privacy.NSPrivacyTracking === false, `The privacy manifest of ${target} allows tracking.`);
  }
}

export function linkedPackages(): LinkedPackage[] {
  return JSON.parse(runExpo('autolinking', ['resolve', '--platform', 'apple', '--json'], APP)).modules;
}

export function inspectAutolinking(packages: readonly LinkedPackage[]): void {
  const linked = packages.flatMap((each) => [
    ...each.modules.map((module) => module.class),
    ...each.reactDelegateHandlers,
  ]);
  for (const name of NEEDED_CLASSES) assert.ok(linked.includes(name), `Autolinking does not find ${name}.`);
}
