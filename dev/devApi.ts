import type {BillingStatus, PlanId} from '../domain/subscription';
import type {AuthUser} from '../services/AuthService';
import type {BackendPorts} from './backendAddress';

export interface InboxMessage {
  id: number;
  to: string;
  subject: string;
  text: string;
  html: string | null;
  receivedAt: number;
}

/** Matches the start of a subject. */
export const SIGN_IN_CODE_PATTERN = /^\d{6}\b/;
export const INVITE_LINK_PATTERN = /http\S+\/invite\S+/;

export interface TestLogin extends AuthUser {
  customToken: string;
}

/** What the dev server does on the emulators and the inbox, as an administrator. */
export interface DevApi {
  getPorts(): Promise<BackendPorts>;
  /** Newest first; every message when `to` is absent. */
  listMessages(request: {to?: string}): Promise<InboxMessage[]>;
  /** Creates the account when it does not exist. */
  createLogin(request: {email: string}): Promise<TestLogin>;
  completePurchase(request: {
    userId: string;
    planId: PlanId;
    currentPeriodEnd: number;
  }): Promise<null>;
  setBillingStatus(
    request: {userId: string} & Partial<BillingStatus>,
  ): Promise<null>;
}

export const createDevApiClient = (baseUrl: string): DevApi => {
  const postRequest = async <Result>(name: keyof DevApi, request: object) => {
    const response = await fetch(`${baseUrl}/${name}`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(request),
    });
    const body = await response.text();
    if (!response.ok) {
      throw new Error(`${name} returned status ${response.status}: ${body}`);
    }
    const result: Result = JSON.parse(body);
    return result;
  };
  return {
    getPorts: () => postRequest('getPorts', {}),
    listMessages: request => postRequest('listMessages', request),
    createLogin: request => postRequest('createLogin', request),
    completePurchase: request => postRequest('completePurchase', request),
    setBillingStatus: request => postRequest('setBillingStatus', request),
  };
};
