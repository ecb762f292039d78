import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('takeList', {
  takeLabel: '{slate} take {takeNumber}',
  falseClipLabel: '{slate} false clip',
  noSlate: 'No slate',
  noLens: 'No lens',
  repeated: 'Repeat',
  circle: 'Circle {takeLabel}',
  addNote: 'Add a note to {takeLabel}',
  editNote: 'Edit the note of {takeLabel}',
  circled: '{takeLabel} circled',
  uncircled: '{takeLabel} no longer circled',
  circleOthers: 'Circle on {letters}',
  uncircleOthers: 'Clear on {letters}',
});
