/** The entry point of debug builds: the real adapters, on the emulators. */
import '../adapters/native/polyfills';
import {NativeModules} from 'react-native';
import {createPhoneServices} from '../adapters/native/createPhoneServices';
import {startApp} from '../app/startApp';
import {DEV_PORTS, getEmulatorOptions} from './backendAddress';
import {createDevBilling} from './fakes/devBilling';

// The emulators run beside Metro, so the host that served this bundle reaches them too.
const host = new URL(NativeModules.SourceCode.getConstants().scriptURL)
  .hostname;

const services = createPhoneServices({
  ...getEmulatorOptions(DEV_PORTS, host),
  sentryDsn: '',
});

startApp({
  ...services,
  billing: createDevBilling({
    auth: services.auth,
    billing: services.billing,
    devApiUrl: `http://${host}:${DEV_PORTS.devApi}`,
  }),
});
