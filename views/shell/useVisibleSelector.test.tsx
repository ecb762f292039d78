import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {renderScreen} from '../../dev/testing/renderScreen';
import {
  pendingTokenChanged,
  selectPendingInviteToken,
} from '../../store/invite';
import {useVisibleSelector} from './useVisibleSelector';

const SelectedValue = () => (
  <Text>{useVisibleSelector(selectPendingInviteToken) ?? 'initial'}</Text>
);

const changeStateWhileCovered = async () => {
  const rendered = await renderScreen(<SelectedValue />);
  await rendered.emitScreenEvent('disappear');
  await act(async () =>
    rendered.store.dispatch(pendingTokenChanged('changed')),
  );
  return rendered;
};

it('keeps its result while the screen is covered', async () => {
  await changeStateWhileCovered();
  expect(screen.getByText('initial')).toBeOnTheScreen();
});

it('selects again when the screen appears', async () => {
  const {emitScreenEvent} = await changeStateWhileCovered();
  await emitScreenEvent('appear');
  expect(screen.getByText('changed')).toBeOnTheScreen();
});
