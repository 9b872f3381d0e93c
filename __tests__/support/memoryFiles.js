/**
 * Stands in for the file libraries' native modules. A test reads and sets `memoryFiles`, whose
 * fields are those of `emptyDevice`; it is emptied before each test.
 */

import { Platform } from 'react-native';
import { emptyDevice, fileModules } from '../../hermes/phone/files';

const memoryFiles = emptyDevice();
const mockModules = fileModules(memoryFiles, () => Platform.OS);

// By path, since neither package exports its native module.
jest.mock(
  '../../node_modules/react-native-file-access/lib/module/NativeFileAccess',
  () => mockModules.FileAccess,
);
jest.mock(
  '../../node_modules/@react-native-documents/picker/lib/module/spec/NativeDocumentPicker',
  () => ({ NativeDocumentPicker: mockModules.RNDocumentPicker }),
);

beforeEach(() => {
  Object.assign(memoryFiles, emptyDevice());
});

export default memoryFiles;
