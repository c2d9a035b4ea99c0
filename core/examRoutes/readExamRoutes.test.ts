import { describe, expect, it } from 'vitest';
import { sampleRoute, waypointsAt, type Corner } from '../test/routes';
import { readExamRoutes } from './readExamRoutes';
import { draftOf } from './routeDraft';
import { RouteFileError } from './RouteFileError';

const route = sampleRoute();
const json = (...routes: unknown[]) => JSON.stringify(routes);
const withSecondWaypoint = (changes: object) => ({
  ...route,
  waypoints: [route.waypoints[0], { ...route.waypoints[1], ...changes }],
});
const gpx = (content: string) =>
  `<?xml version="1.0"?><gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${content}</gpx>`;

const pointsAt = (tag: string, ...corners: Corner[]) =>
  waypointsAt(...corners)
    .map(({ lat, lon, instruction }) => `<${tag} lat="${lat}" lon="${lon}">${instruction}</${tag}>`)
    .join('');
const square = `<rte><name>A</name>${pointsAt('rtept', [0, 0], [500, 0, '<desc>Left</desc>'], [500, 500], [0, 500], [0, 0])}</rte>`;

describe('JSON', () => {
  it('computes the length, whatever the file says', () => {
    expect(readExamRoutes(json({ ...route, lengthKm: '99 km' }))).toEqual([
      { ...route, lengthKm: 3 },
    ]);
  });

  it('reads no-break spaces in a region as spaces, and a null instruction as none', () => {
    const [read] = readExamRoutes(
      json({ ...withSecondWaypoint({ instruction: null }), regionName: 'Sankt\u00a0Pölten' }),
    );
    expect([read?.regionName, read?.waypoints[1]?.instruction]).toEqual(['Sankt Pölten', '']);
  });

  it('lets the options win over the file', () => {
    const options = { regionName: 'Melk', name: undefined, reportedCount: 0 };
    expect(readExamRoutes(json(route), options)).toMatchObject([{ ...options, name: route.name }]);
    expect(() => readExamRoutes(json(route, route), { name: 'Süd' })).toThrow(/One name/);
  });

  it('takes one route without a list, and leaves its count open', () => {
    const bare = {
      name: ' Bare ',
      waypoints: [
        { lat: 48, lon: 15 },
        { lat: 48.01, lon: 15, instruction: ' Stop ' },
      ],
    };
    expect(readExamRoutes(JSON.stringify(bare), { regionName: 'Melk' })).toEqual([
      {
        regionName: 'Melk',
        name: 'Bare',
        lengthKm: 1.1,
        waypoints: [
          { lat: 48, lon: 15, instruction: '' },
          { lat: 48.01, lon: 15, instruction: 'Stop' },
        ],
      },
    ]);
  });
});

describe('GPX', () => {
  const track =
    '<trk><name>Track</name><trkseg><trkpt lat="48" lon="15"/><trkpt lat="48.02" lon="15"/></trkseg></trk>';

  it('reads a route, with descriptions as instructions and point names left out', () => {
    const points =
      '<rtept lat="48" lon="15"><name>RPT001</name></rtept><rtept lat="48.01" lon="15"><desc>Links &amp; halten</desc></rtept>';
    const [read, ...others] = readExamRoutes(gpx(`<rte><name>Süd</name>${points}</rte>${track}`), {
      regionName: 'Melk',
      reportedCount: 3,
    });
    expect(others).toEqual([]);
    expect(read).toMatchObject({
      regionName: 'Melk',
      name: 'Süd',
      lengthKm: 1.1,
      reportedCount: 3,
    });
    expect(read?.waypoints.map(({ instruction }) => instruction)).toEqual(['', 'Links & halten']);
  });

  it('puts each <wpt> on the line, and where that passes twice, in the order of the file', () => {
    const signs = pointsAt(
      'wpt',
      [0, 0, '<name>Go</name>'],
      [505, -5, '<desc>Left</desc>'],
      [520, 250, '<name>WPT003</name><desc>Park</desc>'],
      [300, 500],
      [0, 500, '<name>WPT005</name><cmt>Left again</cmt>'],
      [0, 0, '<name>Stop</name>'],
    );
    const [read] = readExamRoutes(gpx(signs + square), { regionName: 'Melk' });
    expect(read?.lengthKm).toBe(2);
    expect(
      draftOf(read!.waypoints).cues.map((cue) => `${Math.round(cue.along)} ${cue.instruction}`),
    ).toEqual(['0 Go', '500 Left', '750 Park', '1500 Left again', '2000 Stop']);
  });

  it('reads a track where there is no route', () => {
    expect(readExamRoutes(gpx(track), { regionName: 'Melk' })).toMatchObject([
      { name: 'Track', lengthKm: 2.2 },
    ]);
  });
});

it.each([
  ['', /neither GPX nor valid JSON/],
  ['[]', /holds no routes/],
  [json({ ...route, id: 'mock-exam' }), /^Route 1, id: is reserved/],
  [json(route, null), /^Route 2: .*expected object/],
  [json(route, { ...route, name: undefined }), /^Route 2, name: missing/],
  [json(withSecondWaypoint({ lat: 98 })), /^Route 1, waypoint 2, lat: Too big/],
  [
    json(withSecondWaypoint({ instructions: 'Left' })),
    /^Route 1, waypoint 2: Unrecognized key: "instructions"/,
  ],
  [json(withSecondWaypoint({ lat: 4.841 })), /^Route 1: 4844.\d km long/],
  [json(withSecondWaypoint(route.waypoints[0]!)), /^Route 1: 0 km long/],
  [json({ ...route, waypoints: route.waypoints.slice(0, 1) }), /^Route 1, waypoints: Too small/],
  [json(...Array<unknown>(1001).fill(route)), /more than 1000 routes/],
  [
    gpx('<rte><name>A</name><rtept lat="48" lon="15"/><rtept lat="48.1" lon="15"/></rte>'),
    /^Route 1, regionName: missing/,
  ],
  [gpx(pointsAt('wpt', [250, 250, '<name>Café</name>']) + square), /^<wpt> 1 \("Café"\) is more/],
  [gpx(pointsAt('wpt', [250, 0, '<name>Stop</name>']) + square + square), /on several routes/],
  [gpx('<rte>'), /not well-formed GPX/],
  [gpx('<wpt lat="48" lon="15"/>'), /holds no routes/],
])('names what is wrong with bad file %#', (text, message) => {
  expect(() => readExamRoutes(text)).toThrow(message);
  expect(() => readExamRoutes(text)).toThrow(RouteFileError);
});
