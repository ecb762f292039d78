import type {Permission} from './roles';
import type {BillingStatus, PlanId, SubscriptionRenewal} from './subscription';

export interface BackupSummary {
  id: string;
  projectId: string;
  projectName: string;
  isProjectDeleted: boolean;
  takeCount: number;
  createdAt: number;
}

type Empty = Record<string, never>;

interface Callable<Request, Response = Empty> {
  request: Request;
  response: Response;
}

interface ProjectRequest {
  projectId: string;
}

interface ParticipantRequest extends ProjectRequest {
  participantId: string;
}

/** The callable Cloud Functions. Each one is safe to retry; a code works once. */
export interface ServerApi {
  requestCode: Callable<{email: string}>;
  verifyCode: Callable<{email: string; code: string}, {customToken: string}>;
  getServerTime: Callable<Empty, {serverTime: number}>;
  startTrial: Callable<{planId: PlanId}, BillingStatus>;
  cancelSubscription: Callable<Empty, BillingStatus>;
  getRenewal: Callable<Empty, SubscriptionRenewal>;
  /** Resends the invite when `email` is already invited. */
  createInvite: Callable<
    ProjectRequest & {email: string; permission: Permission}
  >;
  acceptInvite: Callable<{token: string}, ProjectRequest>;
  setPermission: Callable<ParticipantRequest & {permission: Permission}>;
  removeParticipant: Callable<ParticipantRequest>;
  leaveProject: Callable<ProjectRequest>;
  stopSharing: Callable<ProjectRequest>;
  backupProject: Callable<ProjectRequest, BackupSummary>;
  /** The caller's backups of every project, newest first. */
  listBackups: Callable<Empty, {backups: BackupSummary[]}>;
  /** The client generates `newProjectId`, so that a retry restores once. */
  restoreBackup: Callable<
    {backupId: string; newProjectId: string},
    ProjectRequest
  >;
  deleteAccount: Callable<Empty>;
}

export type CallableName = keyof ServerApi;

/** The timeout of backup, restore and account deletion, on both sides. */
export const LONG_CALL_TIMEOUT_SECONDS = 300;

export const SERVER_ERROR_REASONS = [
  // Raised on the device.
  'unreachable',
  'timeout',
  'paymentUnavailable',
  'unknown',
  // Sent by a function as `HttpsError.details.reason`.
  'unauthenticated',
  'invalidRequest',
  'rateLimited',
  'mailFailed',
  'codeIncorrect',
  'codeExpired',
  'tooManyAttempts',
  'trialUsed',
  'subscriptionRequired',
  'projectNotFound',
  'notOwner',
  'participantNotFound',
  'alreadyParticipant',
  'inviteeIsOwner',
  'inviteInvalid',
  'inviteExpired',
  'inviteUsed',
  'inviteAddressMismatch',
  'backupNotFound',
] as const;
export type ServerErrorReason = (typeof SERVER_ERROR_REASONS)[number];

export class ServerError extends Error {
  readonly reason: ServerErrorReason;

  constructor(reason: ServerErrorReason, message: string) {
    super(message);
    this.name = 'ServerError';
    this.reason = reason;
  }
}

export const getServerErrorReason = (error: unknown): ServerErrorReason =>
  error instanceof ServerError ? error.reason : 'unknown';
