import {screen, waitFor} from '@testing-library/react-native';
import type {ComponentProps} from 'react';
import {
  buildFilter,
  buildLens,
  buildLut,
  buildProjectRows,
  buildTake,
  buildTakeSettings,
  PROJECT_ID,
} from '../../dev/testing/builders';
import {renderScreen} from '../../dev/testing/renderScreen';
import type {RowSet} from '../../dev/testing/rowSet';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../dev/testing/screenActions';
import {selectLiveRows} from '../../store/rowSelectors';
import {TakeFields} from './TakeFields';

const lenses = [
  buildLens({id: 'set1', setName: 'Set 1', serial: '0523'}),
  buildLens({id: 'set2', setName: 'Set 2', serial: '1187'}),
  buildLens({id: 'zoom', setName: 'Zooms', focalMm: 24, focalMaxMm: 290}),
];

const renderFields = async (
  props: Partial<ComponentProps<typeof TakeFields>> = {},
  rows: RowSet = {lenses},
) => {
  const onChange = jest.fn();
  const {store} = await renderScreen(
    <TakeFields
      projectId={PROJECT_ID}
      cameraLetter="A"
      takeLabel="24A take 3"
      settings={buildTakeSettings()}
      isDisabled={false}
      onChange={onChange}
      {...props}
    />,
    {rows: buildProjectRows(rows)},
  );
  return {onChange, store};
};

const typeValue = async (tile: RegExp, label: string, text: string) => {
  await pressButton(tile);
  await enterText(label, text);
  await pressButton('Done');
};

describe('tiles', () => {
  test('tell a screen reader which value has changed', async () => {
    await renderFields({
      settings: buildTakeSettings({stop: 'T4', iso: 800}),
      previousSettings: buildTakeSettings({stop: 'T2', iso: 800}),
    });
    expect(screen.getByRole('button', {name: /changed/})).toHaveAccessibleName(
      'Stop, T4, changed',
    );
  });

  test('show a deleted lens, filter and LUT', async () => {
    await renderFields(
      {
        settings: buildTakeSettings({
          lensId: 'a',
          filterIds: ['b'],
          lutId: 'c',
        }),
      },
      {
        lenses: [buildLens({id: 'a', deletedAt: 1})],
        filters: [buildFilter({id: 'b', deletedAt: 1})],
        luts: [buildLut({id: 'c', deletedAt: 1})],
      },
    );
    expect(screen.getAllByText(/^(50 mm|ND \.6|Night v3)$/)).toHaveLength(3);
  });

  test('are all disabled for a reader', async () => {
    await renderFields({isDisabled: true});
    expect([
      ...screen.queryAllByRole('button', {disabled: false}),
      ...screen.queryAllByRole('checkbox', {disabled: false}),
    ]).toEqual([]);
  });
});

describe('lens sheet', () => {
  test('chooses a prime and closes with one tap', async () => {
    const {onChange} = await renderFields();
    await pressButton(/^Lens,/);
    await pressControl('radio', '50 mm, Set 2, #1187');
    expect(onChange.mock.calls).toEqual([[{lensId: 'set2', focalMm: null}]]);
    expect(screen.queryByText('Lens for 24A take 3')).toBeNull();
  });

  test('asks for the focal length on a zoom', async () => {
    const {onChange} = await renderFields();
    await pressButton(/^Lens,/);
    await pressControl('radio', '24–290 mm, Zooms');
    await pressControl('radio', '135');
    expect(onChange).toHaveBeenLastCalledWith({focalMm: 135});
  });

  test('refuses a focal length outside the zoom', async () => {
    await renderFields();
    await pressButton(/^Lens,/);
    await pressControl('radio', '24–290 mm, Zooms');
    await enterText('Focal length on the 24–290 mm', '18');
    await pressButton('Done');
    expect(screen.getByText('This zoom goes from 24 to 290 mm.')).toBeVisible();
  });

  test('adds a missing lens and chooses it', async () => {
    const {onChange, store} = await renderFields({}, {});
    await pressButton(/^Lens,/);
    await pressButton('Add lens');
    await enterText('Focal length', '9,5');
    await enterText('Set name', 'Specials');
    await pressButton('Save');
    await waitFor(() => expect(onChange).toHaveBeenCalled());
    const [lens] = selectLiveRows(store.getState(), PROJECT_ID, 'lenses');
    expect(onChange).toHaveBeenCalledWith({lensId: lens?.id, focalMm: null});
  });
});

describe('typed values', () => {
  test('are normalised', async () => {
    const {onChange} = await renderFields();
    await typeValue(/^Stop,/, 'Stop', '2.8 1/3');
    expect(onChange).toHaveBeenCalledWith({stop: 'T2.8 ⅓'});
  });

  test('are refused at the field when out of range', async () => {
    const {onChange} = await renderFields();
    await typeValue(/^ISO,/, 'ISO', '80000');
    expect(screen.getByRole('alert')).toHaveTextContent(/25 to 25,600/);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('are kept when the sheet is dismissed', async () => {
    const {onChange} = await renderFields();
    await pressButton(/^Notes,/);
    await enterText('Notes', 'Boom in frame ');
    await pressButton('Close');
    expect(onChange).toHaveBeenCalledWith({notes: 'Boom in frame'});
  });

  test('survive a dismissal after an error', async () => {
    const longNote = 'x'.repeat(1001);
    await renderFields();
    await typeValue(/^Notes,/, 'Notes', longNote);
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(await screen.findByDisplayValue(longNote)).toBeVisible();
  });

  test('clear the field when blank', async () => {
    const settings = buildTakeSettings({fps: 24});
    const {onChange} = await renderFields({settings});
    await typeValue(/^FPS,/, 'Frame rate', '');
    expect(onChange).toHaveBeenCalledWith({fps: null});
  });
});

test('a stop is built from a preset and a fraction', async () => {
  const {onChange} = await renderFields();
  await pressButton(/^Stop,/);
  await pressControl('radio', '5.6');
  await pressControl('radio', '+½');
  await pressButton('Done');
  expect(onChange).toHaveBeenCalledWith({stop: 'T5.6 ½'});
});

test('a recent value is chosen with one tap', async () => {
  const {onChange} = await renderFields({}, {takes: [buildTake({iso: 1250})]});
  await pressButton(/^ISO,/);
  await pressButton('1250');
  expect(onChange).toHaveBeenCalledWith({iso: 1250});
});

test('a focus pull can end at infinity', async () => {
  const {onChange} = await renderFields();
  await pressButton(/^Focus,/);
  await pressControl('radio', 'Pull');
  await pressControl('radio', '10′');
  await pressControl('radio', '∞');
  await pressButton('Done');
  expect(onChange).toHaveBeenCalledWith({
    focusM: 3.048,
    focusEndM: null,
    isFocusInfinite: true,
  });
});

test('a typed filter is added to the library and the take', async () => {
  const {onChange, store} = await renderFields();
  await pressButton(/^Filters,/);
  await enterText('Find or add a filter', 'Glimmer 1');
  await pressButton('Add');
  await waitFor(() => expect(onChange).toHaveBeenCalled());
  const [filter] = selectLiveRows(store.getState(), PROJECT_ID, 'filters');
  expect(onChange).toHaveBeenCalledWith({filterIds: [filter?.id]});
});

test('two quick taps select both filters', async () => {
  const filters = [
    buildFilter({id: 'nd'}),
    buildFilter({id: 'pola', name: 'Pola'}),
  ];
  const {onChange} = await renderFields({}, {filters});
  await pressButton(/^Filters,/);
  await pressControl('checkbox', 'ND .6');
  await pressControl('checkbox', 'Pola');
  expect(onChange).toHaveBeenLastCalledWith({filterIds: ['nd', 'pola']});
});

test('marking a false clip removes the circle', async () => {
  const settings = buildTakeSettings({circled: true});
  const {onChange} = await renderFields({settings});
  await pressControl('checkbox', /^False clip/);
  expect(onChange).toHaveBeenCalledWith({flags: ['falseClip'], circled: false});
});
