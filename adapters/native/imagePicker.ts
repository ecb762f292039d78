import {fromBase64} from '@exodus/bytes/base64.js';
import {launchImageLibrary} from 'react-native-image-picker';
import {MAX_LOGO_PIXELS} from '../../domain/limits';
import type {ImagePicker} from '../../services/ImagePicker';
import {waitForSheetDismissal} from '../../helpers/sheetDismissal';

export const imagePicker: ImagePicker = {
  async pickImage() {
    await waitForSheetDismissal();
    const {didCancel, errorCode, assets} = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_LOGO_PIXELS,
      maxHeight: MAX_LOGO_PIXELS,
      // Together, these two make iOS return a HEIC photo as a JPEG.
      quality: 0.9,
      assetRepresentationMode: 'compatible',
      includeBase64: true,
    });
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (errorCode === 'permission') {
      return {status: 'permissionDenied'};
    }
    const base64 = assets?.[0]?.base64;
    return base64
      ? {status: 'picked', bytes: fromBase64(base64)}
      : {status: 'unreadable'};
  },
};
