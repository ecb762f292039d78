import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Settings from 'lucide-react-native/icons/settings';
import type {FC} from 'react';
import {tabMessages} from '../../../app/messages';
import {Icon} from '../../../components/Icon';
import {intl} from '../../../i18n/intl';
import {TAB_NAMES} from '../../../services/RouteParams';
import type {TabName} from '../../../services/RouteParams';

const TAB_ICONS = {
  Projects: Folder,
  Log: Clapperboard,
  Reports: FileText,
  Settings,
};

interface TabBarProps {
  selectedTab: TabName;
  onTabPress: (tab: TabName) => void;
}

export const TabBar: FC<TabBarProps> = ({selectedTab, onTabPress}) => (
  <div className="tab-bar" role="tablist" aria-label="Tabs">
    {TAB_NAMES.map(tab => (
      <button
        key={tab}
        role="tab"
        aria-selected={tab === selectedTab}
        onClick={() => onTabPress(tab)}>
        <Icon
          glyph={TAB_ICONS[tab]}
          size={24}
          color={tab === selectedTab ? 'accent' : 'textSecondary'}
        />
        {intl.formatMessage(tabMessages[tab])}
      </button>
    ))}
  </div>
);
