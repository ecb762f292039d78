import type {AuthService} from './AuthService';
import type {BillingService} from './BillingService';
import type {Clipboard} from './Clipboard';
import type {Connectivity} from './Connectivity';
import type {CrashReporter} from './CrashReporter';
import type {DatePicker} from './DatePicker';
import type {FileService} from './FileService';
import type {Haptics} from './Haptics';
import type {ImagePicker} from './ImagePicker';
import type {KeepAwake} from './KeepAwake';
import type {KeyValueStorage} from './KeyValueStorage';
import type {MediaStore} from './MediaStore';
import type {NavigationService} from './NavigationService';
import type {NoticeService} from './NoticeService';
import type {PdfViewer} from './PdfViewer';
import type {RemoteStore} from './RemoteStore';
import type {SecureStorage} from './SecureStorage';
import type {ServerFunctions} from './ServerFunctions';
import type {ShareService} from './ShareService';

/** Everything that differs between a phone, the preview and a test. */
export interface Services {
  navigation: NavigationService;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  files: FileService;
  share: ShareService;
  imagePicker: ImagePicker;
  datePicker: DatePicker;
  pdfViewer: PdfViewer;
  connectivity: Connectivity;
  haptics: Haptics;
  keepAwake: KeepAwake;
  clipboard: Clipboard;
  notices: NoticeService;
  crashReporter: CrashReporter;
  auth: AuthService;
  remoteStore: RemoteStore;
  serverFunctions: ServerFunctions;
  billing: BillingService;
  mediaStore: MediaStore;
}
