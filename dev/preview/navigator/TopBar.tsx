import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {FC} from 'react';
import {messages} from '../../../app/messages';
import {routes} from '../../../app/routes';
import {Icon} from '../../../components/Icon';
import {intl} from '../../../i18n/intl';
import type {PreviewNavigation} from './createPreviewNavigation';
import type {StackEntry} from './navigationState';

const EXIT_ICONS = {
  back: {glyph: ChevronLeft, color: 'accent', size: 28},
  close: {glyph: X, size: 24},
} as const;

interface TopBarProps {
  entry: StackEntry;
  exit: keyof typeof EXIT_ICONS;
  navigation: PreviewNavigation;
}

export const TopBar: FC<TopBarProps> = ({
  entry: {screenId, route, topBar},
  exit,
  navigation,
}) => {
  const routeTitle = routes[route].title;
  const title = topBar.title ?? (routeTitle && intl.formatMessage(routeTitle));
  return (
    <div className="top-bar">
      <button
        aria-label={intl.formatMessage(messages[exit])}
        onClick={() =>
          topBar.isCloseIntercepted
            ? navigation.emitScreenEvent(screenId, 'closeRequest')
            : navigation.close(screenId)
        }>
        <Icon {...EXIT_ICONS[exit]} />
      </button>
      {title && <h1>{title}</h1>}
      {topBar.actionLabel && (
        <button
          className="action"
          onClick={() => navigation.emitScreenEvent(screenId, 'actionPress')}>
          {topBar.actionLabel}
        </button>
      )}
    </div>
  );
};
