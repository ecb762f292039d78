import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import type {FC} from 'react';
import {Icon} from '../../components/Icon';
import type {ObservableValue} from '../fakes/observableValue';
import type {NetworkMode} from './services/network';
import {useObservedValue} from './useObservedValue';

interface StatusBarProps {
  networkMode: ObservableValue<NetworkMode>;
}

export const StatusBar: FC<StatusBarProps> = ({networkMode}) => (
  <div className="status-bar" aria-hidden>
    <Icon
      glyph={useObservedValue(networkMode) === 'airplane' ? Plane : Signal}
      color="textPrimary"
      size={16}
    />
    <Icon glyph={BatteryFull} color="textPrimary" size={22} />
  </div>
);
