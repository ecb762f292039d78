import type {CallableName, ServerApi} from '../domain/serverApi';

export interface ServerFunctions {
  /**
   * Rejects with a `ServerError`. The timeout is 15 s, or longer for backup,
   * restore and account deletion.
   */
  callFunction<Name extends CallableName>(
    name: Name,
    request: ServerApi[Name]['request'],
  ): Promise<ServerApi[Name]['response']>;
}
