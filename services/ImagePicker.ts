export type ImagePickerResult =
  /** `bytes` is a JPEG or PNG, scaled to at most `MAX_LOGO_PIXELS` a side. */
  | {status: 'picked'; bytes: Uint8Array}
  | {status: 'cancelled' | 'permissionDenied' | 'unreadable'};

export interface ImagePicker {
  pickImage(): Promise<ImagePickerResult>;
}
