// @vitest-environment jsdom
import { trackOf } from '@logbook/core/distance/Track';
import { KREMS, seededRandom, shifted, simulateDrive } from '@logbook/core/test/drives';
import { palettes } from '@logbook/core/theme/tokens';
import { cleanup, render } from '@testing-library/react';
import type { ReactNode } from 'react';
import { afterEach, expect, test, vi } from 'vitest';
import { GoogleMap } from './GoogleMap';
import { extentOfContent, type MapContent } from './mapContent';

/** The list in which react-native-maps's MapView.java keeps its shapes, and what is on the map. */
const android = vi.hoisted(() => ({ features: [] as Node[], drawn: new Set<Node>() }));

function keepShapesAsAndroidDoes(map: HTMLElement | null) {
  if (!map) return;
  const indexOf = (shape: Node) => [...map.childNodes].indexOf(shape as ChildNode);
  const added = (shape: Node) => {
    android.features[indexOf(shape)] = shape;
    android.drawn.add(shape);
  };
  map.childNodes.forEach(added);
  map.insertBefore = (shape, next) => {
    Node.prototype.insertBefore.call(map, shape, next);
    added(shape);
    return shape;
  };
  map.appendChild = (shape) => map.insertBefore(shape, null);
  map.removeChild = (shape) => {
    android.drawn.delete(android.features.splice(indexOf(shape), 1)[0]!);
    Node.prototype.removeChild.call(map, shape);
    return shape;
  };
}

vi.mock('react-native', () => ({ Platform: { OS: 'android' }, StyleSheet: {} }));
vi.mock('react-native-svg', () => ({ default: 'svg', G: 'g', Circle: 'circle', Text: 'text' }));
vi.mock('@/contexts/AppearanceContext', () => ({
  useAppearance: () => ({ palette: palettes.light, scheme: 'light' }),
}));
vi.mock('react-native-maps', async () => {
  const { useRef } = await import('react');
  return {
    PROVIDER_GOOGLE: 'google',
    default: ({ children }: { children: ReactNode }) => (
      <div ref={keepShapesAsAndroidDoes}>{children}</div>
    ),
    Marker: (props: object) => <b>{JSON.stringify(props)}</b>,
    // MapPolyline.java ignores a pattern that is taken away.
    Polyline: function Polyline({ lineDashPattern, ...props }: { lineDashPattern?: number[] }) {
      const dashes = useRef(lineDashPattern);
      return <i>{JSON.stringify({ ...props, dashes: (dashes.current ??= lineDashPattern) })}</i>;
    },
  };
});

const mapOf = (content: MapContent) => (
  <GoogleMap extent={extentOfContent({ start: KREMS })!} {...content} />
);
const described = (shapes: Iterable<Node>) => [...shapes].map((shape) => shape.textContent).sort();
/** A map that another screen has covered draws its list again. */
const onTheMap = () => ({ now: described(android.drawn), later: described(android.features) });

function clearMap() {
  cleanup();
  Object.assign(android, { features: [], drawn: new Set() });
}
afterEach(clearMap);

/** What a map shows after these changes, and what a new one shows of the last. */
function drawInTurn([first, ...changes]: MapContent[]) {
  const { rerender } = render(mapOf(first!));
  for (const content of changes) rerender(mapOf(content));
  const changed = onTheMap();
  clearMap();
  render(mapOf(changes.at(-1)!));
  const fresh = onTheMap();
  clearMap();
  return { changed, fresh };
}

const { fixes } = simulateDrive([[600, 20]]);
const withTunnels = fixes.filter((_, second) => second % 200 < 150);
const after = (count: number): MapContent => ({
  track: trackOf(withTunnels.slice(0, count)).line(),
  start: KREMS,
  position: withTunnels[count - 1],
});

test('a drive through tunnels keeps its pins and leaves no stale line', () => {
  const { changed, fresh } = drawInTurn([100, 200, 350].map(after));
  expect(changed).toEqual(fresh);
  expect(changed.now).toHaveLength(7);
});

test('any series of contents ends as a new map would draw the last', () => {
  const random = seededRandom(1);
  const maybe = <Value,>(value: Value) => (random() < 0.5 ? value : undefined);
  const anyContent = (): MapContent => ({
    track: after(1 + Math.floor(random() * 450)).track?.slice(maybe(1)),
    route: maybe([KREMS, shifted(KREMS, 500, 0)]),
    start: maybe(KREMS),
    end: maybe(shifted(KREMS, 100, 0)),
    position: maybe(shifted(KREMS, random() * 100, 0)),
  });
  for (let run = 0; run < 30; run++) {
    const { changed, fresh } = drawInTurn(Array.from({ length: 5 }, anyContent));
    expect(changed).toEqual(fresh);
  }
});

test('a line that grows is moved, not drawn anew', () => {
  const { rerender } = render(mapOf(after(50)));
  const shapes = [...android.drawn];
  rerender(mapOf(after(60)));
  expect(shapes.map((shape) => android.drawn.has(shape))).toEqual([true, true, true]);
});
