// Shows that the other checks can fail, by giving each the real project with one thing broken.
import assert from 'node:assert/strict';
import { compareBridge, describeSwift, describeTypeScript, moduleSwift } from './bridge';
import { inspectSources } from './bundle';
import { inspectAutolinking, inspectProject, type ProjectFiles } from './prebuild';
import { parseSwift } from './swift';

type Fault = [right: string | RegExp, wrong: string, complaint: RegExp];

const STRAY_SOURCES = ['/test/fakes/photos.ts', '/dev/localStore.ts', '/computer/src/a.ts', '/app/test/ios/launch.ts'];

const PROJECT_FAULTS: [file: string, ...Fault][] = [
  ['project.pbxproj', 'product-type.app-extension', 'product-type.framework', /no share extension/],
  ['project.pbxproj', /appex in Embed/g, 'appex', /does not embed/],
  ['project.pbxproj', '"1,2"', '1', /iPad/],
  ['Expo.plist', '<false/>', '<true/>', /updates service/],
  ['Info.plist', 'Photo Cleaner looks', 'Allow access', /permission text/],
  ['Info.plist', 'SupportsImage', 'SupportsMovie', /does not take photos/],
  ['extension/Info.plist', '>photoselectioncleaner<', '>other<', /cannot open the app/],
  ['extension/Info.plist', 'Photo Cleaner', 'extension', /app's name/],
  ['extension.entitlements', '>group.', '>group.other.', /app group/],
  ['PrivacyInfo.xcprivacy', '<false/>', '<true/>', /tracking/],
];

const BRIDGE_FAULTS: Fault[] = [
  ['Name("PhotoEngine")', 'Name("Engine")', /module Engine/],
  ['"deleteAssets"', '"removeAssets"', /removeAssets/],
  ['(name: String, ids: [String])', '(ids: [String], name: String)', /createAlbum/],
  ['var representsBurst:', 'var isBurst:', /AssetRecord.isBurst/],
  ['var byteSize: Int?', 'var byteSize: Int', /FilesRecord.byteSize/],
  ['var yaw: Double', '', /FaceRecord.yaw/],
  ['missing, noPreview', 'missing, inCloud', /inCloud/],
  ['Prop("pixels")', 'Prop("side")', /PhotoViewProps.side/],
  ['Events("onKey")', 'Events("onPress")', /onPress/],
  ['class NoScreenException', 'class NoWindowException', /ERR_NO_WINDOW/],
];

export function checkPlantedFaults(project: ProjectFiles): void {
  for (const stray of STRAY_SOURCES) assert.throws(() => inspectSources([stray]), /holds/);
  assert.throws(() => inspectSources([]), /lacks/);
  assert.throws(() => inspectAutolinking([]), /PhotoEngineModule/);

  for (const [file, right, wrong, complaint] of PROJECT_FAULTS) {
    const files = Object.entries(project).map(([path, text]) => [
      path,
      path.endsWith(file) ? text.replace(right, wrong) : text,
    ]);
    assert.throws(() => inspectProject(Object.fromEntries(files)), complaint, `Nothing complained of ${complaint}.`);
  }

  const [swift, typeScript] = [moduleSwift(), describeTypeScript()];
  for (const [right, wrong, complaint] of BRIDGE_FAULTS) {
    const described = describeSwift(swift.replace(right, wrong));
    assert.throws(() => compareBridge(described, typeScript), complaint, `Nothing complained of ${complaint}.`);
  }

  parseSwift({ 'Whole.swift': 'struct Whole {}' });
  assert.throws(
    () => parseSwift({ 'Whole.swift': 'struct Whole {}', 'Cut.swift': 'struct Cut {' }),
    /Cut.swift.*error/,
  );
}
