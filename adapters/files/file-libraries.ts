import type * as DocumentPicker from '@react-native-documents/picker';
import type { Platform } from 'react-native';
import type { FileSystem } from 'react-native-file-access';
import type Share from 'react-native-share';

export interface FileLibraries {
  platform: Pick<Platform, 'OS'>;
  /** Private to the app, and in no backup. */
  cacheDirectory: string;
  fileSystem: Pick<
    typeof FileSystem,
    'cp' | 'cpAsset' | 'mkdir' | 'mv' | 'readFile' | 'stat' | 'unlink' | 'writeFile'
  >;
  documentPicker: Pick<typeof DocumentPicker, 'errorCodes' | 'isErrorWithCode' | 'pick'>;
  share: Pick<typeof Share, 'open'>;
}
