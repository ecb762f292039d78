import type {FC, ReactNode} from 'react';
import type {FaultInjector} from '../../fakes/faultInjector';
import type {PreviewControls} from '../previewControls';
import {NETWORK_MODES} from '../services/network';
import {useObservedValue} from '../useObservedValue';
import {ChoiceGroup} from './ChoiceGroup';

const NETWORK_LABELS = {
  online: 'Online',
  airplane: 'Airplane mode',
  noInternet: 'No internet',
};

const createFailureToggle =
  <Method extends string>(faults: FaultInjector<Method>, methods: Method[]) =>
  (isFailing: boolean): void => {
    faults.clear();
    if (isFailing) {
      methods.forEach(method => faults.failCalls(method));
    }
  };

const createToggles = ({
  services: {storage, files, billing, share, imagePicker},
  setTextScale,
}: PreviewControls): Record<string, (isOn: boolean) => void> => ({
  'Text at 130%': isOn => setTextScale(isOn ? 1.3 : 1),
  'Storage writes fail': createFailureToggle(storage.faults, ['setMany']),
  'File writes fail': createFailureToggle(files.faults, ['writeCacheFile']),
  'Billing calls fail': createFailureToggle(billing.faults, [
    'getPlans',
    'getStatus',
    'purchase',
    'restore',
  ]),
  'No mail account': isOn => {
    share.hasMailAccount = !isOn;
  },
  'Photo access denied': isOn => {
    imagePicker.hasPermission = !isOn;
  },
});

interface DeviceSectionProps {
  controls: PreviewControls;
  children: ReactNode;
}

export const DeviceSection: FC<DeviceSectionProps> = ({controls, children}) => {
  const {networkMode} = controls.services;
  return (
    <section aria-label="Phone">
      <h2>Phone</h2>
      <ChoiceGroup
        label="Network"
        options={NETWORK_MODES}
        selected={useObservedValue(networkMode)}
        getLabel={mode => NETWORK_LABELS[mode]}
        onSelect={networkMode.setValue}
      />
      <div className="toggles">
        {Object.entries(createToggles(controls)).map(([label, setOn]) => (
          <label key={label}>
            <input
              type="checkbox"
              onChange={({target}) => setOn(target.checked)}
            />
            {label}
          </label>
        ))}
      </div>
      {children}
    </section>
  );
};
