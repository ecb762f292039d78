import capitalize from 'lodash/capitalize';
import {useState, useSyncExternalStore} from 'react';
import type {FC} from 'react';
import {SUBSCRIPTION_STATUSES} from '../../../domain/subscription';
import type {BillingStatus} from '../../../domain/subscription';
import {selectBillingStatus} from '../../../store/subscription';
import {buildSampleProject} from '../../sample/sampleProject';
import {TEST_LOGINS} from '../../testLogins';
import type {PreviewControls} from '../previewControls';
import {ChoiceGroup} from './ChoiceGroup';
import {devApi} from './devApiClient';

const SAMPLE_TAKE_COUNT = 600;

export const AccountSection: FC<{controls: PreviewControls}> = ({controls}) => {
  const {store} = controls;
  const user = useSyncExternalStore(store.subscribe, controls.getUser);
  const billingStatus = useSyncExternalStore(store.subscribe, () =>
    selectBillingStatus(store.getState()),
  );
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState('');

  const runAction = (action: Promise<unknown>): void => {
    setIsBusy(true);
    setFailure('');
    action
      .catch(error => setFailure(String(error)))
      .finally(() => setIsBusy(false));
  };

  const signIn = async (email: string): Promise<string> => {
    const {id, customToken} = await devApi.createLogin({email});
    await controls.signIn(customToken);
    return id;
  };

  const addSampleProject = async (): Promise<void> => {
    const userId = user?.id ?? (await signIn(TEST_LOGINS[0].email));
    await controls.addProject(
      buildSampleProject({userId, takeCount: SAMPLE_TAKE_COUNT}),
    );
  };

  const setBilling = async (userId: string, status: Partial<BillingStatus>) => {
    await devApi.setBillingStatus({userId, ...status});
    await controls.refreshSubscription();
  };

  return (
    <section aria-label="Account">
      <h2>Account</h2>
      <fieldset className="column" disabled={isBusy}>
        <button
          className="primary"
          onClick={() => runAction(addSampleProject())}>
          Add the sample project
        </button>
        <fieldset className="column">
          <legend>Test logins, with no code</legend>
          {TEST_LOGINS.map(({email, role}) => (
            <button
              key={email}
              aria-pressed={email === user?.email}
              onClick={() => runAction(signIn(email))}>
              {role} · {email}
            </button>
          ))}
        </fieldset>
        {user && (
          <>
            <ChoiceGroup
              label="Subscription"
              options={SUBSCRIPTION_STATUSES}
              selected={billingStatus?.status}
              getLabel={capitalize}
              onSelect={status => runAction(setBilling(user.id, {status}))}
            />
            <label>
              <input
                type="checkbox"
                checked={billingStatus?.trialEligible ?? true}
                onChange={({target}) =>
                  runAction(
                    setBilling(user.id, {
                      ...billingStatus,
                      trialEligible: target.checked,
                    }),
                  )
                }
              />
              Eligible for the trial
            </label>
          </>
        )}
      </fieldset>
      {failure && <p role="alert">{failure}</p>}
    </section>
  );
};
