import {useSyncExternalStore} from 'react';
import type {ObservableValue} from '../fakes/observableValue';

export const useObservedValue = <Value>({
  subscribe,
  getValue,
}: ObservableValue<Value>): Value => useSyncExternalStore(subscribe, getValue);
