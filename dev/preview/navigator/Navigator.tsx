import {useEffect} from 'react';
import type {FC} from 'react';
import type {App} from '../../../app/createApp';
import {TAB_NAMES} from '../../../services/RouteParams';
import {useObservedValue} from '../useObservedValue';
import type {PreviewNavigation} from './createPreviewNavigation';
import {getVisibleEntry} from './navigationState';
import type {Stack} from './navigationState';
import {TabBar} from './TabBar';
import {TopBar} from './TopBar';

interface NavigatorProps {
  app: App;
  navigation: PreviewNavigation;
}

/** Draws what react-native-navigation draws on a phone. Covered screens stay mounted. */
export const Navigator: FC<NavigatorProps> = ({app, navigation}) => {
  const state = useObservedValue(navigation.state);
  const {signInStack, tabStacks, selectedTab, modalStacks} = state;
  const visibleScreenId = getVisibleEntry(state)?.screenId;

  // Runs after the screens' own effects, which subscribe to these events.
  useEffect(() => {
    if (visibleScreenId === undefined) {
      return undefined;
    }
    navigation.emitScreenEvent(visibleScreenId, 'appear');
    return () => navigation.emitScreenEvent(visibleScreenId, 'disappear');
  }, [navigation, visibleScreenId]);

  const renderStack = (stack: Stack, isModal = false) =>
    stack.map((entry, index) => (
      <div
        key={entry.screenId}
        className="layer"
        data-route={entry.route}
        inert={entry.screenId !== visibleScreenId}>
        {(index > 0 || isModal) && (
          <TopBar
            entry={entry}
            exit={index > 0 ? 'back' : 'close'}
            navigation={navigation}
          />
        )}
        <div className="fill">{entry.getElement(app)}</div>
      </div>
    ));

  return (
    <main>
      <div className="layer window" inert={modalStacks.length > 0}>
        <div className="fill">
          {renderStack(signInStack)}
          {TAB_NAMES.flatMap(tab => renderStack(tabStacks[tab]))}
        </div>
        {tabStacks.Projects.length > 0 && (
          <TabBar
            selectedTab={selectedTab}
            onTabPress={tab =>
              tab === selectedTab
                ? navigation.popToRoot(tab)
                : navigation.selectTab(tab)
            }
          />
        )}
      </div>
      {modalStacks.length > 0 && (
        <div className="layer window">
          {modalStacks.flatMap(stack => renderStack(stack, true))}
        </div>
      )}
    </main>
  );
};
