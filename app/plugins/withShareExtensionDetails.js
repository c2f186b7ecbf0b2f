// Adds what expo-sharing's plugin leaves out of the share extension: its name, its team and a privacy manifest.
// Expo applies plugins last to first, so this one is listed before expo-sharing's.
const plist = require('@expo/plist').default;
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');
const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const TARGET = 'expo-sharing-extension';
const MANIFEST = 'PrivacyInfo.xcprivacy';

function addToResources({ project, file }) {
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
  // The usual helper finds the phase by a label that this target's lacks, and would add the file to the app.
  const phases = project.hash.project.objects.PBXResourcesBuildPhase;
  const resources = target.buildPhases.map(({ value }) => phases[value]).find(Boolean);
  project.addToPbxFileReferenceSection(file);
  project.addToPbxBuildFileSection(file);
  resources.files.push({ value: file.uuid, comment: `${MANIFEST} in Resources` });
}

module.exports = (appConfig) =>
  withXcodeProject(appConfig, (config) => {
    const project = config.modResults;
    const folder = join(config.modRequest.platformProjectRoot, TARGET);
    const info = plist.parse(readFileSync(join(folder, 'Info.plist'), 'utf8'));
    writeFileSync(join(folder, 'Info.plist'), plist.build({ ...info, CFBundleDisplayName: config.name }));
    writeFileSync(join(folder, MANIFEST), plist.build(config.ios.privacyManifests));
    IOSConfig.XcodeUtils.addFileToGroupAndLink({
      project,
      filepath: MANIFEST,
      groupName: TARGET,
      addFileToProject: addToResources,
    });
    IOSConfig.DevelopmentTeam.updateDevelopmentTeamForPbxproj(project, config.ios.appleTeamId);
    return config;
  });
