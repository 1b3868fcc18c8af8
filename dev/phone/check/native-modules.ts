import assert from 'node:assert/strict';
import { OUTPUT_DIRECTORY, PLATFORMS, runReactNative, type PlatformName } from './commands';

interface AutolinkingConfig {
  project: Record<PlatformName, object | null>;
  dependencies: Record<string, { platforms: Record<PlatformName, object | null> }>;
}

/** Every other native library must be linked on both platforms. */
const EXPECTED_UNLINKED_LIBRARIES: Record<PlatformName, string[]> = {
  android: ['@notifee/react-native', '@react-native-community/push-notification-ios'],
  ios: ['@react-native-firebase/app', '@react-native-firebase/messaging'],
};

export async function checkAutolinking(): Promise<string> {
  const { project, dependencies }: AutolinkingConfig = JSON.parse(await runReactNative('config'));
  const libraries = Object.entries(dependencies);
  for (const platform of PLATFORMS) {
    assert(project[platform], `react-native config found no ${platform} project`);
    const unlinked = libraries.filter(([, { platforms }]) => !platforms[platform]);
    assert.deepEqual(unlinked.map(([name]) => name).sort(), EXPECTED_UNLINKED_LIBRARIES[platform]);
  }
  return `Autolinking found both projects and ${libraries.length} native libraries.`;
}

export async function checkCodegen(): Promise<string> {
  await runReactNative('codegen', { platform: 'all', outputPath: `${OUTPUT_DIRECTORY}/codegen` });
  return 'Codegen accepted every native specification.';
}
