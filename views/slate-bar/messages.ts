import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('slateBar', {
  openLog: 'Open Log: {position}',
  camera: 'camera {letter}',
  take: 'take {takeNumber}',
  day: 'Day {dayNumber}',
  noScene: 'No scene yet',
});
