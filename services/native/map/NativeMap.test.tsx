import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import type { MapViewProps } from '../../map';

import { NativeMap } from './NativeMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const POINTS_PER_DEGREE = 100_000;
const REGION = { center: { lat: 45, lon: 7 }, latSpan: 0.01, lonSpan: 0.02 };
const NATIVE_REGION = { latitude: 45, longitude: 7, latitudeDelta: 0.01, longitudeDelta: 0.02 };
const LINE = { id: 'course', coordinates: [{ lat: 45, lon: 7 }], color: 'black', width: 2 };

async function renderMap(overrides: Partial<MapViewProps> = {}) {
  const nativeMap = {
    animateToRegion: jest.fn(),
    pointForCoordinate: async ({ latitude, longitude }) => ({
      x: longitude * POINTS_PER_DEGREE,
      y: -latitude * POINTS_PER_DEGREE,
    }),
  };
  const gestures = { onPress: jest.fn(), onLongPress: jest.fn(), onDragEnd: jest.fn() };
  const props = {
    label: 'Map',
    region: REGION,
    lines: [LINE],
    markers: [
      { id: 'start', coordinate: { lat: 45, lon: 7 }, label: 'Start', view: null, gestures },
    ],
    isDark: false,
    onPress: jest.fn(),
    ...overrides,
  };
  await renderAsync(<NativeMap {...props} />, { createNodeMock: () => nativeMap });
  return { nativeMap, gestures, props };
}

const getMap = () => screen.UNSAFE_getByType('MapView');
const getMarker = () => screen.UNSAFE_getAllByType('Marker')[0];

function buildEvent(latitude: number, { timeStamp = 0, action = undefined } = {}) {
  return { timeStamp, nativeEvent: { action, coordinate: { latitude, longitude: 7 } } };
}

/** Sends one drag event for each of `latitudes`, between the start and end events. */
async function dragMarker(latitudes: number[], endLatitude: number) {
  await fireEventAsync(getMarker(), 'dragStart', buildEvent(45));
  for (const latitude of latitudes) await fireEventAsync(getMarker(), 'drag', buildEvent(latitude));
  await fireEventAsync(getMarker(), 'dragEnd', buildEvent(endLatitude));
}

describe('region', () => {
  it('is the initial region', async () => {
    await renderMap();

    expect(getMap().props.initialRegion).toEqual(NATIVE_REGION);
  });

  it('is limited to the globe', async () => {
    await renderMap({ region: { center: { lat: 80, lon: 0 }, latSpan: 36, lonSpan: 600 } });

    expect(getMap().props.initialRegion).toMatchObject({ latitudeDelta: 20, longitudeDelta: 359 });
  });

  it.each([
    [['mapReady'], []],
    [['layout'], []],
    [['layout', 'mapReady'], [[NATIVE_REGION]]],
  ])('after the events %j has the camera moves %j', async (eventNames, expectedCalls) => {
    const { nativeMap } = await renderMap();

    for (const eventName of eventNames) await fireEventAsync(getMap(), eventName);

    expect(nativeMap.animateToRegion.mock.calls).toEqual(expectedCalls);
  });

  it('moves the camera when it changes', async () => {
    const { nativeMap, props } = await renderMap({ region: null });
    await fireEventAsync(getMap(), 'layout');
    await fireEventAsync(getMap(), 'mapReady');

    await screen.rerenderAsync(<NativeMap {...props} region={REGION} />);

    expect(nativeMap.animateToRegion.mock.calls).toEqual([[NATIVE_REGION]]);
  });
});

describe('press', () => {
  it('reports the coordinate', async () => {
    const { props } = await renderMap();

    await fireEventAsync(getMap(), 'press', buildEvent(45.5));

    expect(props.onPress).toHaveBeenCalledWith({ lat: 45.5, lon: 7 });
  });

  it('reaches a marker', async () => {
    const { gestures } = await renderMap();

    await fireEventAsync(getMarker(), 'press', buildEvent(45));

    expect(gestures.onPress).toHaveBeenCalledTimes(1);
  });

  it('on a marker without gestures reaches the map', async () => {
    const marker = { id: 'position', coordinate: { lat: 45, lon: 7 }, label: 'You', view: null };
    const { props } = await renderMap({ markers: [marker] });

    await fireEventAsync(getMarker(), 'press', buildEvent(45));

    expect(props.onPress).toHaveBeenCalledWith({ lat: 45, lon: 7 });
  });

  it('is ignored with the action marker-press', async () => {
    const { props } = await renderMap();

    await fireEventAsync(getMap(), 'press', buildEvent(45, { action: 'marker-press' }));

    expect(props.onPress).not.toHaveBeenCalled();
  });

  it.each([
    [350, 0],
    [600, 1],
  ])('%d ms after a marker press is reported %d times', async (timeStamp, expectedCount) => {
    const { props } = await renderMap();
    await fireEventAsync(getMarker(), 'press', buildEvent(45));

    await fireEventAsync(getMap(), 'press', buildEvent(45, { timeStamp }));

    expect(props.onPress).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('drag', () => {
  it('reports its destination after 20 points of travel', async () => {
    const { gestures } = await renderMap();

    await dragMarker([45, 45.0001], 45.0002);

    expect(gestures.onDragEnd).toHaveBeenCalledWith({ lat: 45.0002, lon: 7 });
    expect(gestures.onLongPress).not.toHaveBeenCalled();
  });

  it.each([
    ['no drag event', [], 45],
    ['3 points of travel', [45], 45.00003],
    ['only the upward jump of Google’s marker', [45.0006], 45.0006],
  ])('is a long press with %s', async (_description, latitudes, endLatitude) => {
    const { gestures } = await renderMap();

    await dragMarker(latitudes, endLatitude);

    expect(gestures.onLongPress).toHaveBeenCalledTimes(1);
    expect(gestures.onDragEnd).not.toHaveBeenCalled();
  });

  it('does not count the travel of an earlier drag', async () => {
    const { gestures } = await renderMap();
    await dragMarker([45], 45.001);

    await dragMarker([45.001], 45.001);

    expect(gestures.onLongPress).toHaveBeenCalledTimes(1);
  });

  it('remounts the displaced marker after a long press', async () => {
    await renderMap();
    const displacedMarker = getMarker();

    await dragMarker([45.0006], 45.0006);

    expect(getMarker() === displacedMarker).toBe(false);
  });

  it('is disabled for a marker without gestures', async () => {
    await renderMap({
      markers: [{ id: 'start', coordinate: REGION.center, label: 'Start', view: null }],
    });

    expect(getMarker().props.draggable).toBe(false);
  });
});

describe('appearance', () => {
  it('recreates the map when the theme changes', async () => {
    const { props } = await renderMap();
    const lightMap = getMap();

    await screen.rerenderAsync(<NativeMap {...props} isDark />);

    expect(getMap() === lightMap).toBe(false);
    expect(getMap().props.userInterfaceStyle).toBe('dark');
  });
});

describe('children', () => {
  it('remounts the markers after an inserted line, so that every child is appended', async () => {
    const { props } = await renderMap();
    const initialMarker = getMarker();

    await screen.rerenderAsync(
      <NativeMap {...props} lines={[LINE, { ...LINE, id: 'selection' }]} />,
    );

    expect(getMarker() === initialMarker).toBe(false);
  });

  it('keeps the markers before an appended one', async () => {
    const { props } = await renderMap();
    const initialMarker = getMarker();
    const markers = [...props.markers, { ...props.markers[0], id: 'finish' }];

    await screen.rerenderAsync(<NativeMap {...props} markers={markers} />);

    expect(getMarker() === initialMarker).toBe(true);
  });
});
