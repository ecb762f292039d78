import {parseArgs} from 'node:util';
import {initializeApp} from 'firebase-admin/app';
import {PLAN_IDS} from '../../domain/subscription';
import {grantPaidPeriod} from '../src/subscriptions/grantPaidPeriod';

const USAGE = `Usage: npm run grant-subscription --workspace functions -- --project <id> --email <address> --plan <${PLAN_IDS.join('|')}> --until <yyyy-MM-dd>`;

const runCommand = async (): Promise<void> => {
  const {values} = parseArgs({
    options: {
      project: {type: 'string'},
      email: {type: 'string'},
      plan: {type: 'string'},
      until: {type: 'string'},
    },
  });
  if (!values.project) {
    throw new Error('project is a required field');
  }
  initializeApp({projectId: values.project});
  const {status} = await grantPaidPeriod(values);
  console.log(`${values.email} is ${status} through ${values.until} (UTC).`);
};

runCommand().catch((error: unknown) => {
  console.error(`${error}\n${USAGE}`);
  process.exitCode = 1;
});
