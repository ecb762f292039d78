import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('topBar', {close: 'Close'});
