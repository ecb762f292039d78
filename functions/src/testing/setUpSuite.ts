import {deleteApp, getApp, initializeApp} from 'firebase-admin/app';
import {EMULATOR_PROJECT_ID, LOOPBACK_HOST} from '../../../dev/backendAddress';
import {getTestBackend} from '../../../dev/testing/testBackend';
import {closeTestClients} from './testUsers';

/** Connects firebase-admin, and handlers run in this process, to the test backend. */
export const setUpSuite = (projectId: string = EMULATOR_PROJECT_ID): void => {
  beforeAll(() => {
    initializeApp({projectId});
    Object.assign(process.env, {
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(getTestBackend().ports.smtp),
      SMTP_SECURITY: 'none',
      MAIL_FROM: 'no-reply@example.com',
    });
  });
  afterEach(closeTestClients);
  afterAll(() => deleteApp(getApp()));
};
