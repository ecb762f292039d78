import {fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../dev/testing/renderScreen';
import {UnsavedChangesGuard} from './UnsavedChangesGuard';

it.each([
  ['Discard changes', [{type: 'close'}]],
  ['Keep editing', []],
])(
  'after a close request, "%s" sends the commands %j',
  async (name, expectedCommands) => {
    const {services, emitScreenEvent} = await renderScreen(
      <UnsavedChangesGuard hasChanges />,
    );
    await emitScreenEvent('closeRequest');
    fireEvent.press(await screen.findByRole('button', {name}));
    expect(services.navigation.commands).toEqual(expectedCommands);
  },
);
