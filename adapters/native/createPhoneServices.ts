import {getReactNativePersistence} from 'firebase/auth';
import type {PhoneServices} from '../../services/PhoneServices';
import {createFirebaseServices} from '../firebase/createFirebaseServices';
import type {FirebaseServicesOptions} from '../firebase/createFirebaseServices';
import {createCrashReporter} from './crashReporter';
import {DateInput} from './DateInput';
import {clipboard, createConnectivity, haptics, keepAwake} from './device';
import {files} from './files';
import {imagePicker} from './imagePicker';
import {mediaStore} from './mediaStore';
import {createNavigation} from './navigation';
import {createNotices} from './notices';
import {PdfView} from './PdfView';
import {createSecureStorage} from './secureStorage';
import {share} from './share';
import {createStorage} from './storage';

interface PhoneServicesOptions extends Omit<
  FirebaseServicesOptions,
  'persistence'
> {
  /** Empty turns crash reports off. */
  sentryDsn: string;
}

export const createPhoneServices = ({
  sentryDsn,
  ...firebaseOptions
}: PhoneServicesOptions): PhoneServices => {
  // First, so that a failure in any later step is reported.
  const crashReporter = createCrashReporter(sentryDsn);
  const storage = createStorage();
  const secureStorage = createSecureStorage(storage);
  return {
    ...createFirebaseServices({
      ...firebaseOptions,
      persistence: getReactNativePersistence(secureStorage),
    }),
    clipboard,
    connectivity: createConnectivity(),
    crashReporter,
    datePicker: {DateInput},
    files,
    haptics,
    imagePicker,
    keepAwake,
    mediaStore,
    navigation: createNavigation(),
    notices: createNotices(),
    pdfViewer: {PdfView},
    secureStorage,
    share,
    storage,
  };
};
