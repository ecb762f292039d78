import {createContext} from 'react';
import type {Message} from '../../i18n/createMessages';

/** Maps the error keys of a form's schema to user-visible messages. */
export const FormMessagesContext = createContext<Record<string, Message>>({});
