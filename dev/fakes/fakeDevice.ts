import {createElement} from 'react';
import type {Clipboard} from '../../services/Clipboard';
import type {Connectivity} from '../../services/Connectivity';
import type {CrashReporter} from '../../services/CrashReporter';
import type {DatePicker} from '../../services/DatePicker';
import type {HapticFeedback, Haptics} from '../../services/Haptics';
import type {ImagePicker, ImagePickerResult} from '../../services/ImagePicker';
import type {KeepAwake} from '../../services/KeepAwake';
import type {Notice, NoticeService} from '../../services/NoticeService';
import type {PdfViewer} from '../../services/PdfViewer';
import {createObservableValue} from './observableValue';

export interface FakeConnectivity extends Connectivity {
  setConnected(isConnected: boolean): void;
}

/** The device services whose fakes only hold a value or record calls. */
export interface FakeDevice {
  connectivity: FakeConnectivity;
  haptics: Haptics & {playedFeedback: HapticFeedback[]};
  keepAwake: KeepAwake & {isEnabled: boolean};
  clipboard: Clipboard & {text: string};
  notices: NoticeService & {shownNotices: Notice[]};
  crashReporter: CrashReporter & {errors: unknown[]};
  imagePicker: ImagePicker & {result: ImagePickerResult};
  datePicker: DatePicker;
  pdfViewer: PdfViewer;
}

export const createFakeDevice = (): FakeDevice => {
  const isConnected = createObservableValue(true);
  const device: FakeDevice = {
    connectivity: {
      subscribe: isConnected.subscribe,
      setConnected: isConnected.setValue,
    },
    haptics: {
      playedFeedback: [],
      playFeedback(feedback) {
        device.haptics.playedFeedback.push(feedback);
      },
    },
    keepAwake: {
      isEnabled: false,
      setEnabled(isEnabled) {
        device.keepAwake.isEnabled = isEnabled;
      },
    },
    clipboard: {text: '', readText: async () => device.clipboard.text},
    notices: {
      shownNotices: [],
      showNotice(notice) {
        device.notices.shownNotices.push(notice);
      },
    },
    crashReporter: {
      errors: [],
      reportError(error) {
        device.crashReporter.errors.push(error);
      },
    },
    imagePicker: {
      result: {status: 'cancelled'},
      pickImage: async () => device.imagePicker.result,
    },
    // Host elements, so that benchmarks can load the fakes without React Native.
    datePicker: {DateInput: props => createElement('DateInput', props)},
    pdfViewer: {
      PdfView: props => createElement('PdfView', {...props, testID: 'pdfView'}),
    },
  };
  return device;
};
