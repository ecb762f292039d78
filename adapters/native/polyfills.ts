/** The globals that Hermes lacks. Both phone entry points import this first. */
import 'react-native-get-random-values';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

Object.assign(globalThis, {TextDecoder});
