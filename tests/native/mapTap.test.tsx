import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';
import { MapCanvas } from '@/components/map/MapCanvas';

// Jest has no native views, so none has a handle.
jest.mock('../../node_modules/@maplibre/maplibre-react-native/lib/commonjs/utils/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

const pin = (id, coordinates) => ({ geometry: { type: 'Point', coordinates }, properties: { id, count: 1 } });

async function tapsFrom(steps) {
  const native = TurboModuleRegistry.getEnforcing('MLRNMapViewModule');
  native.queryRenderedFeaturesWithBounds.mockResolvedValue([pin('far', [120, 100]), pin('near', [95, 100])]);
  native.project.mockImplementation(async (_view, at) => at);
  const onTap = jest.fn();
  const background = { version: 8, sources: {}, layers: [] };
  render(
    <MapCanvas label="Map" background={background} tilesUrl="http://127.0.0.1/t" onTap={onTap} onSettle={() => {}} />,
  );
  const [frame] = screen.UNSAFE_root.findAll((node) => typeof node.props.onLayout === 'function');
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  for (const [name, dx = 0, timestamp = 0, fingers = 1] of steps) {
    const nativeEvent = { locationX: 100 + dx, locationY: 100, timestamp, touches: Array(fingers).fill({}) };
    const target = screen.getByTestId(name.startsWith('touch') ? 'map' : 'native-map');
    await act(async () => fireEvent(target, name, { nativeEvent }));
  }
  return onTap.mock.calls.map(([hit]) => hit.id);
}

test('a tap just inside both limits opens the nearest pin', async () => {
  expect(await tapsFrom([['touchStart'], ['touchEnd', 9.9, 299]])).toEqual(['near']);
});

test.each([
  ['10 px of movement', [['touchStart'], ['touchEnd', 10, 50]]],
  ['a 300 ms press', [['touchStart'], ['touchEnd', 0, 300]]],
  ['a drag that returns', [['touchStart'], ['touchMove', 40, 20], ['touchEnd', 0, 50]]],
  ['a second finger', [['touchStart'], ['touchStart', 0, 5, 2], ['touchEnd', 0, 50], ['touchEnd', 0, 60]]],
  ['a touch that stops a glide', [['regionWillChange'], ['touchStart'], ['touchEnd', 0, 50]]],
])('%s opens nothing', async (_name, steps) => {
  expect(await tapsFrom(steps)).toEqual([]);
});
