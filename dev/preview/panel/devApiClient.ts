import {getLoopbackUrl} from '../../backendAddress';
import {createDevApiClient} from '../../devApi';

export const devApi = createDevApiClient(getLoopbackUrl(BACKEND_PORTS.devApi));
