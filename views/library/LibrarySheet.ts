import type {LibraryTable} from '../../domain/library';

/** The sheet that Library has open. A `null` row id adds an entry. */
export type LibrarySheet =
  | {type: 'addLenses'}
  | {type: 'copy'}
  | {type: 'entry'; table: LibraryTable; rowId: string | null};
