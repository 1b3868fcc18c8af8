// Values that the native projects must share with the JavaScript, and that no compiler compares.
import fontkit from '@cantoo/fontkit';
import { readdirSync, readFileSync } from 'node:fs';
import { createBluetoothPermission } from '../adapters/bracelet/bluetooth-permission';
import { createAndroidPermission } from '../adapters/push/android-permission';
import appConfig from '../app.json';
import { FONTS } from '../app/ui/theme';
import { createAndroidResources } from '../dev/phone/icons/android-resources';
import firebaseConfig from '../firebase.json';

const ANDROID_DIRECTORY = 'android/app/src/main';
const KOTLIN_DIRECTORY = `${ANDROID_DIRECTORY}/java/app/morrow/tracker`;

function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

test.each([`${KOTLIN_DIRECTORY}/MainActivity.kt`, 'ios/Morrow/SceneDelegate.swift'])(
  '%s starts the registered component',
  (filePath) => expect(readText(filePath)).toContain(`"${appConfig.name}"`),
);

test.each([30, 31, 33])('the manifest declares each permission used on API %i', async (Version) => {
  const manifest = readText(`${ANDROID_DIRECTORY}/AndroidManifest.xml`);
  const permissionsAndroid = {
    check: async (name) => new RegExp(`<uses-permission\\s+android:name="${name}"`).test(manifest),
  };
  const platform = { OS: 'android', Version };
  expect(await createBluetoothPermission(platform, permissionsAndroid).isGranted()).toBe(true);
  expect(await createAndroidPermission(platform, permissionsAndroid).hasPermission()).toBe(true);
});

test('Android creates the channel that FCM posts to', () => {
  const channelId = firebaseConfig['react-native'].messaging_android_notification_channel_id;
  expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain(`"${channelId}"`);
});

test.each(Object.values(FONTS))('Info.plist registers %s', (fontName) => {
  expect(readText('ios/Morrow/Info.plist')).toContain(`<string>fonts/${fontName}.ttf</string>`);
});

// Android finds a font by its file name, and iOS by its PostScript name.
test.each(Object.values(FONTS))('%s.ttf has the same PostScript name', (fontName) => {
  const font = fontkit.create(readFileSync(`assets/fonts/${fontName}.ttf`));
  expect(font.postscriptName).toBe(fontName);
});

test.each([
  ['NSBluetoothAlwaysUsageDescription', 'react-native-ble-plx'],
  ['NSFaceIDUsageDescription', '@sbaiahmed1/react-native-biometrics'],
  ['NSPhotoLibraryUsageDescription', 'react-native-share'],
])('Info.plist has %s, which %s requires', (key) => {
  expect(readText('ios/Morrow/Info.plist')).toContain(`<key>${key}</key>`);
});

test('the Xcode project references exactly the files in ios/Morrow', () => {
  const project = readText('ios/Morrow.xcodeproj/project.pbxproj');
  const referencedNames = project.match(/(?<=path = "?Morrow\/)[^";]+/g);
  const fileNames = readdirSync('ios/Morrow').filter((name) => !name.startsWith('.'));
  expect(referencedNames.sort()).toEqual(fileNames.sort());
});

test.each(Object.entries(createAndroidResources()))(
  '%s matches the output of `npm run icons`',
  (relativePath, content) => {
    expect(readText(`${ANDROID_DIRECTORY}/res/${relativePath}`)).toBe(content);
  },
);
