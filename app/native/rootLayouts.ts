import type {Layout} from 'react-native-navigation';
import {intl} from '../../i18n/intl';
import {TAB_NAMES} from '../../services/RouteParams';
import type {TabName} from '../../services/RouteParams';
import type {RootName} from '../createApp';
import {tabMessages} from '../messages';
import logIcon from './icons/log.png';
import projectsIcon from './icons/projects.png';
import reportsIcon from './icons/reports.png';
import settingsIcon from './icons/settings.png';

const TAB_ICONS: Record<TabName, number> = {
  Projects: projectsIcon,
  Log: logIcon,
  Reports: reportsIcon,
  Settings: settingsIcon,
};

const createTabLayout = (tab: TabName): Layout => ({
  stack: {
    children: [
      // A tab root draws its own title.
      {component: {id: tab, name: tab, options: {topBar: {visible: false}}}},
    ],
    options: {
      bottomTab: {
        text: intl.formatMessage(tabMessages[tab]),
        icon: TAB_ICONS[tab],
        testID: `tab.${tab}`,
      },
    },
  },
});

export const createRootLayout = (rootName: RootName): Layout =>
  rootName === 'tabs'
    ? {bottomTabs: {children: TAB_NAMES.map(createTabLayout)}}
    : {component: {name: 'SignIn'}};
