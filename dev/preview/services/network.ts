import {createObservableValue} from '../../fakes/observableValue';
import type {ObservableValue} from '../../fakes/observableValue';

/** `noInternet`: the device reports a connection, but no request succeeds. */
export const NETWORK_MODES = ['online', 'airplane', 'noInternet'] as const;
export type NetworkMode = (typeof NETWORK_MODES)[number];

const STORAGE_KEY = 'preview/networkMode';

/** Never registered, so a request for it fails with a network error. */
const UNREACHABLE_URL = 'blob:unreachable';

/**
 * Disconnects the page from the backend, and not from the server of the page,
 * so that the app can restart offline. The mode survives a reload.
 */
export const installNetworkSimulation = (): ObservableValue<NetworkMode> => {
  const mode = createObservableValue<NetworkMode>(
    NETWORK_MODES.find(name => name === localStorage.getItem(STORAGE_KEY)) ??
      'online',
  );
  let connection = new AbortController();
  mode.subscribe(nextMode => {
    localStorage.setItem(STORAGE_KEY, nextMode);
    if (nextMode !== 'online') {
      connection.abort(new TypeError('Failed to fetch'));
    } else if (connection.signal.aborted) {
      connection = new AbortController();
    }
  });

  const isBackendUrl = (url: string | URL): boolean =>
    new URL(url, location.href).origin !== location.origin;

  const browserFetch = window.fetch;
  window.fetch = (input, init) => {
    const request = new Request(input, init);
    // The signal also ends the open stream of a snapshot listener.
    return isBackendUrl(request.url)
      ? browserFetch(request, {
          signal: AbortSignal.any([request.signal, connection.signal]),
        })
      : browserFetch(request);
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      const isBlocked = connection.signal.aborted && isBackendUrl(url);
      super.open(method, isBlocked ? UNREACHABLE_URL : url);
    }
  };

  return mode;
};
