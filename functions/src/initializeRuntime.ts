import {initializeApp} from 'firebase-admin/app';
import {setGlobalOptions} from 'firebase-functions/v2/options';

initializeApp();

setGlobalOptions({
  // Must equal `functionsRegion` in config/release.json.
  region: 'us-central1',
  // Bounds the bill if a public function is flooded.
  maxInstances: 20,
});
