// All that can be checked of the iOS side without Apple's SDK: `npm run check:ios`.
import { messageOf } from '@photo-cleaner/core/work/errors';
import { checkBridge } from './bridge';
import { checkBundle } from './bundle';
import { checkPixelParity } from './pixelParity';
import { checkPlantedFaults } from './plantedFaults';
import { inspectAutolinking, inspectProject, linkedPackages, prebuild, type ProjectFiles } from './prebuild';
import { MODULE, runExpo, swiftFilesUnder } from './project';
import { parseSwift, readSwift, Skipped } from './swift';

let project: ProjectFiles | undefined;
const prebuilt = (): ProjectFiles => (project ??= prebuild());

const CHECKS: Record<string, () => unknown> = {
  'The Hermes bundle exports, with nothing from test/, dev/ or computer/': checkBundle,
  'Prebuild gives the share extension, the app group and the permission texts': () => inspectProject(prebuilt()),
  'Autolinking finds the module': () => inspectAutolinking(linkedPackages()),
  'Every Swift file parses': () => parseSwift(readSwift(swiftFilesUnder(MODULE))),
  "Expo's macros accept every record": () => runExpo('modules', ['swift:check', 'ios'], MODULE),
  'Swift and TypeScript measure the same pixels alike': checkPixelParity,
  "Swift and TypeScript agree on the module's functions and fields": checkBridge,
  'These checks notice planted faults': () => checkPlantedFaults(prebuilt()),
};

for (const [claim, check] of Object.entries(CHECKS)) {
  try {
    await check();
    console.log(`ok       ${claim}`);
  } catch (error) {
    if (!(error instanceof Skipped)) process.exitCode = 1;
    console.log(`${error instanceof Skipped ? 'skipped' : 'FAILED '}  ${claim}: ${messageOf(error)}`);
  }
}
