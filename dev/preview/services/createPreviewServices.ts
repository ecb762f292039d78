import {browserLocalPersistence} from 'firebase/auth';
import {createFirebaseServices} from '../../../adapters/firebase/createFirebaseServices';
import type {Notice} from '../../../services/NoticeService';
import type {Services} from '../../../services/Services';
import {getEmulatorOptions, getLoopbackUrl} from '../../backendAddress';
import {createDevBilling} from '../../fakes/devBilling';
import type {DevBilling} from '../../fakes/devBilling';
import {createFakeDevice} from '../../fakes/fakeDevice';
import type {FakeDevice} from '../../fakes/fakeDevice';
import type {FakeFiles} from '../../fakes/fakeFiles';
import {createFakeMediaStore} from '../../fakes/fakeStorage';
import type {FakeMediaStore} from '../../fakes/fakeStorage';
import {createObservableValue} from '../../fakes/observableValue';
import type {ObservableValue} from '../../fakes/observableValue';
import {createPreviewNavigation} from '../navigator/createPreviewNavigation';
import type {PreviewNavigation} from '../navigator/createPreviewNavigation';
import {BrowserDateInput} from './BrowserDateInput';
import {createBrowserFiles} from './browserFiles';
import {createBrowserImagePicker} from './browserImagePicker';
import type {BrowserImagePicker} from './browserImagePicker';
import {createBrowserShare} from './browserShare';
import type {BrowserShare} from './browserShare';
import {
  createBrowserSecureStorage,
  createBrowserStorage,
} from './browserStorage';
import {createPdfView} from './createPdfView';
import {installNetworkSimulation} from './network';
import type {NetworkMode} from './network';

export interface PreviewServices extends Services {
  navigation: PreviewNavigation;
  storage: ReturnType<typeof createBrowserStorage>;
  secureStorage: ReturnType<typeof createBrowserSecureStorage>;
  files: FakeFiles;
  share: BrowserShare;
  imagePicker: BrowserImagePicker;
  billing: DevBilling;
  mediaStore: FakeMediaStore;
  haptics: FakeDevice['haptics'];
  keepAwake: FakeDevice['keepAwake'];
  networkMode: ObservableValue<NetworkMode>;
  currentNotice: ObservableValue<Notice | null>;
}

/** The real Firebase adapters on the emulators, and fakes of the native services. */
export const createPreviewServices = (): PreviewServices => {
  const networkMode = installNetworkSimulation();
  const firebase = createFirebaseServices({
    ...getEmulatorOptions(BACKEND_PORTS),
    persistence: browserLocalPersistence,
  });
  const {haptics, keepAwake} = createFakeDevice();
  const files = createBrowserFiles();
  const currentNotice = createObservableValue<Notice | null>(null);
  return {
    ...firebase,
    billing: createDevBilling({
      ...firebase,
      devApiUrl: getLoopbackUrl(BACKEND_PORTS.devApi),
    }),
    navigation: createPreviewNavigation(),
    storage: createBrowserStorage(),
    secureStorage: createBrowserSecureStorage(),
    files,
    share: createBrowserShare(),
    imagePicker: createBrowserImagePicker(),
    datePicker: {DateInput: BrowserDateInput},
    pdfViewer: {PdfView: createPdfView(files)},
    connectivity: {
      subscribe: listener =>
        networkMode.subscribe(mode => listener(mode !== 'airplane')),
    },
    haptics,
    keepAwake,
    clipboard: {readText: () => navigator.clipboard.readText()},
    notices: {showNotice: currentNotice.setValue},
    crashReporter: {reportError: error => console.error(error)},
    mediaStore: createFakeMediaStore(),
    networkMode,
    currentNotice,
  };
};
