import {renderScreen} from '../../dev/testing/renderScreen';
import {pressButton} from '../../dev/testing/screenActions';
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
    await pressButton(name);
    expect(services.navigation.commands).toEqual(expectedCommands);
  },
);
