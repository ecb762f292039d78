export interface LicenceEntry {
  name: string;
  /** An SPDX expression. */
  licence: string;
  /** An index into `LicenceList.texts`; many packages share one text. */
  textIndex: number;
}

/** The shape of licences.json, which `npm run bundle -- --update-licences` writes. */
export interface LicenceList {
  fonts: LicenceEntry[];
  packages: LicenceEntry[];
  texts: string[];
}
