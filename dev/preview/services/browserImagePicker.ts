import {MAX_LOGO_PIXELS} from '../../../domain/limits';
import type {
  ImagePicker,
  ImagePickerResult,
} from '../../../services/ImagePicker';

const chooseFile = (): Promise<File | undefined> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

/** As on the phone, a PNG stays a PNG and any other format becomes a JPEG. */
const resizeImage = async (file: File): Promise<ImagePickerResult> => {
  const image = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_LOGO_PIXELS / Math.max(image.width, image.height),
  );
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: file.type === 'image/png' ? 'image/png' : 'image/jpeg',
    quality: 0.9,
  });
  return {status: 'picked', bytes: new Uint8Array(await blob.arrayBuffer())};
};

export interface BrowserImagePicker extends ImagePicker {
  hasPermission: boolean;
}

export const createBrowserImagePicker = (): BrowserImagePicker => {
  const picker: BrowserImagePicker = {
    hasPermission: true,
    async pickImage() {
      if (!picker.hasPermission) {
        return {status: 'permissionDenied'};
      }
      const file = await chooseFile();
      return file
        ? resizeImage(file).catch(() => ({status: 'unreadable'}))
        : {status: 'cancelled'};
    },
  };
  return picker;
};
