import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('library', {
  segments: 'Library section',
  lenses: 'Lenses',
  filters: 'Filters',
  luts: 'LUTs',
  crew: 'Crew',
  searchLenses: 'Search by focal length, set or serial',
  lensCount:
    '{count, plural, one {# lens} other {# lenses}} in {setCount, plural, one {# set} other {# sets}}',
  millimetres: 'mm',
  guide: 'How lens sets work',
  noSerial: 'No serial',
  noMatchesTitle: 'No lens matches',
  noMatchesMessage: 'Try fewer words, or another focal length.',

  lensesEmptyTitle: 'No lenses yet',
  lensesEmptyMessage:
    'Add your sets with their serials, and every take records the exact lens.',
  filtersEmptyTitle: 'No filters yet',
  filtersEmptyMessage:
    'Add the filters in your kit, and put them on a take with one tap.',
  lutsEmptyTitle: 'No LUTs yet',
  lutsEmptyMessage: 'Add the looks that the show is monitored with.',
  crewEmptyTitle: 'No crew yet',
  crewEmptyMessage:
    'Add the camera team, then choose them on a roll to print their names on its report.',
  readOnlyEmptyMessage: 'Whatever the camera team adds will show here.',

  lensesAdd: 'Add lens',
  filtersAdd: 'Add filter',
  lutsAdd: 'Add LUT',
  crewAdd: 'Add crew member',
  lensesEdit: 'Edit lens',
  filtersEdit: 'Edit filter',
  lutsEdit: 'Edit LUT',
  crewEdit: 'Edit crew member',
  addLenses: 'Add lenses',
  addOneLens: 'One lens',
  addOneLensDetail: 'A day hire or a replacement',
  addSet: 'A whole set',
  addSetDetail: 'Every focal length in one form',
  pasteList: 'Paste a rental list',
  pasteListDetail: 'Cells copied from a spreadsheet',
  copyLibrary: 'Copy from another project',
  copyLibraryDetail: 'Lenses, filters, LUTs and crew',
  copyAction: 'Copy from…',
  copyExplanation:
    'Adds its lenses, filters, LUTs and crew. Whatever is here already is skipped.',
  copyNoSources: 'None of your other projects has anything in its library yet.',
  copySummary:
    '{lenses, plural, one {# lens} other {# lenses}} · {filters, plural, one {# filter} other {# filters}} · {luts, plural, one {# LUT} other {# LUTs}} · {crew, number} crew',
  copied:
    '{count, plural, one {# entry} other {# entries}} copied from {project}',
  nothingCopied: 'This library already has everything from {project}.',
  lensesAdded: '{count, plural, one {# lens} other {# lenses}} added',

  save: 'Save',
  delete: 'Delete',
  takeUsage:
    '{count, plural, =0 {No takes use this yet.} one {# take uses this. An edit shows on it, and it keeps this if you delete it.} other {# takes use this. An edit shows on all of them, and they keep it if you delete it.}}',
  rollUsage:
    '{count, plural, =0 {On no rolls yet.} one {On # roll, which keeps the name if you delete it.} other {On # rolls, which keep the name if you delete it.}}',
  countingTakes: 'Counting the takes that use this…',
  deletedFromTakes:
    '{name} deleted.{count, plural, =0 {} one { It stays on # take.} other { It stays on # takes.}}',
  deletedFromRolls:
    '{name} deleted.{count, plural, =0 {} one { The name stays on # roll.} other { The name stays on # rolls.}}',

  setName: 'Set name',
  setNamePlaceholder: 'e.g. Set 1',
  make: 'Make or series',
  makePlaceholder: 'Optional',
  focal: 'Focal length',
  focalPlaceholder: '50 or 24-290',
  serial: 'Serial',
  serialPlaceholder: 'Optional',
  name: 'Name',
  role: 'Role',
  filtersPlaceholder: 'e.g. ND .6',
  lutsPlaceholder: 'e.g. Night v3',
  roleDirector: 'Director',
  roleDp: 'DP',
  roleOperator: 'Operator',
  roleFirstAc: '1st AC',
  roleSecondAc: '2nd AC',
  roleDit: 'DIT',
  roleLoader: 'Loader',
  roleVfx: 'VFX data',

  focalLengths: 'Focal lengths',
  focalLengthsHint: 'Tap the ones in the case, or type any other below.',
  lensRows: 'Focal length in mm, and serial',
  focalOfRow: 'Focal length {number}',
  serialOfRow: 'Serial {number}',
  removeRow: 'Remove lens {number}',
  addRow: 'Another lens',
  fixFields: 'Nothing is added yet. Check the fields in red.',
  saveLenses:
    '{count, plural, =0 {Add lenses} one {Add # lens} other {Add # lenses}}',

  pasteLabel: 'Rental list',
  pastePlaceholder:
    'Set, Focal length, Make, Serial\nSet 1, 50, Cooke S4/i, 004512',
  pasteHint:
    'Copy the cells from a spreadsheet, with their headings. Only Focal length is required.',
  pasteFromClipboard: 'Paste from clipboard',
  pasteAgain: 'Start over',
  pastedRows: '{count, plural, one {# line} other {# lines}} pasted',
  clipboardEmpty: 'The clipboard is empty. Copy the cells first.',
  clipboardFailed:
    'The clipboard could not be read. Press and hold in the box to paste.',
  defaultSetName: 'Set name for rows without one',
  defaultSetNamePlaceholder: 'Their series or make',
  badRows: '{count, plural, one {# row} other {# rows}} left out',
  newLenses: '{count, plural, one {# lens} other {# lenses}} to add',
  knownLenses: '{count, number} already in the library',
  noRows: 'There are no lenses under the headings.',
  rowError: 'Row {rowNumber}: {reason}',
  pasteTooLarge: 'That is over 1 MB of text. Copy only the lens rows.',
  tooManyRows: 'That is over 2,000 rows. Paste the list in parts.',
  missingHeader:
    'No Focal length heading was found. Copy the heading row too, or type one on the first line.',
  unclosedQuote: 'A quotation mark is not closed.',
  extraCells: 'It has more cells than there are headings.',
  missingFocalLength: 'It has no focal length.',
  invalidFocalLength: 'The focal length should look like 50 or 24-290.',
  missingSetName: 'It has no set name.',
  roundedSerial:
    'The spreadsheet rounded the serial. Format its column as text.',
  repeatedLens: 'It repeats an earlier row.',

  setNameRequired: 'Name the set, such as Set 1.',
  nameRequired: 'Enter a name.',
  roleRequired: 'Enter a role, or tap one below.',
  nameTooLong: 'A name holds up to 80 characters.',
  serialTooLong: 'A serial holds up to 40 characters.',
  focalRequired: 'Enter the focal length.',
  focalInvalid: 'Enter 1 to 5000 mm, such as 50, or 24-290 for a zoom.',
  lensTaken: 'The set has this lens already. Give it its own serial.',
  nameTaken: '“{value}” is in the library already.',

  lockedTitle: 'This library is read only',
  lockedMessage: 'Ask the project’s owner for write permission to add lenses.',
});
