/** The entry point of release builds. Debug builds start from dev/nativeEntry.ts. */
import './adapters/native/polyfills';
import {createPhoneServices} from './adapters/native/createPhoneServices';
import {startApp} from './app/startApp';
import {getReleaseConfig} from './config/releaseConfig';

const {firebase, functionsRegion, sentryDsn} = getReleaseConfig();

startApp(createPhoneServices({settings: firebase, functionsRegion, sentryDsn}));
