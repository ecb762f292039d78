import {deleteApp, getApp, initializeApp} from 'firebase-admin/app';
import {EMULATOR_PROJECT_ID} from '../../../dev/backendAddress';
import {closeTestClients} from './testUsers';

/** Connects firebase-admin, through which a suite arranges and inspects data. */
export const setUpSuite = (projectId: string = EMULATOR_PROJECT_ID): void => {
  beforeAll(() => {
    initializeApp({projectId});
  });
  afterEach(closeTestClients);
  afterAll(() => deleteApp(getApp()));
};
