import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import * as DocumentPicker from '@react-native-documents/picker';
import * as Biometrics from '@sbaiahmed1/react-native-biometrics';
import type { ComponentType } from 'react';
import { AppState, BackHandler, Linking, Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import PagerView from 'react-native-pager-view';
import Share from 'react-native-share';
import type { PickerSheetProps } from '../app/ports/native-views';
import type { Ports } from '../app/ports/ports';
import { createBiometricsAuthenticator } from './authenticator/biometrics-authenticator';
import { getTimeZone } from './clock/system-clock';
import { createDeviceFiles } from './files/device-files';
import { createSystemLifecycle } from './lifecycle/system-lifecycle';
import { createPager } from './pager/create-pager';
import { createAndroidPicker } from './pickers/android-picker';
import { createPickers } from './pickers/create-pickers';
import { createIosPicker } from './pickers/ios-picker';

type SystemUiPorts = Pick<
  Ports,
  'deviceAuthenticator' | 'files' | 'lifecycle' | 'nativeViews' | 'systemSettings'
>;

/** The ports that show the system's own views. The phone entry and its dev entry share them. */
export function createSystemUiPorts(PickerSheet: ComponentType<PickerSheetProps>): SystemUiPorts {
  const SystemPicker =
    Platform.OS === 'android'
      ? createAndroidPicker(DateTimePickerAndroid)
      : createIosPicker(DateTimePicker, PickerSheet);

  return {
    deviceAuthenticator: createBiometricsAuthenticator(Biometrics),
    files: createDeviceFiles({
      platform: Platform,
      cacheDirectory: Dirs.CacheDir,
      fileSystem: FileSystem,
      documentPicker: DocumentPicker,
      share: Share,
    }),
    lifecycle: createSystemLifecycle(AppState, Platform.OS === 'android' ? BackHandler : null),
    nativeViews: { Pager: createPager(PagerView), ...createPickers(SystemPicker, getTimeZone) },
    systemSettings: Linking,
  };
}
