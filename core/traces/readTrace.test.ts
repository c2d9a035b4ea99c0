import { describe, expect, test } from 'vitest';
import { readGpx } from './gpx';
import { readTrace, TraceError } from './readTrace';
import { MAX_TRACE_CHARACTERS } from './TraceError';

const FIXES = [
  { t: 1778313600000, lat: 48.4102, lon: 15.6036, accuracyM: 4.5, speedMs: 12.25 },
  { t: 1778313601500, lat: 48.4103, lon: 15.6038, accuracyM: null, speedMs: null },
];
const HEADER = 't,lat,lon,accuracyM,speedMs\n';
const CSV = `${HEADER}1778313600000,48.4102,15.6036,4.5,12.25\n1778313601500,48.4103,15.6038,,\n`;

const gpx = (body: string) =>
  `<?xml version="1.0"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
const gpxTrack = (details: string) =>
  gpx(`<trk>
    <trkseg><trkpt lat="48.4102" lon="15.6036"><time>2026-05-09T08:00:00Z</time>${details}</trkpt></trkseg>
    <trkseg><trkpt lon="15.6038" lat="48.4103"><time>2026-05-09T10:00:01.5+02:00</time></trkpt></trkseg>
  </trk>`);
const GPX = gpxTrack('<speed>12.25</speed><extensions><accuracy>4.5</accuracy></extensions>');

test.each([
  ['plain CSV', CSV],
  ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['quoted decimal commas', CSV.replace(/(\d+)\.(\d+)/g, '"$1,$2"')],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['a BOM and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
  ['mixed line ends', CSV.replace('\n', '\r\n')],
  ['blank rows', `\n${CSV.replaceAll('\n', '\n\n,,,,\n')}`],
  ['a title', `Drive to Melk, 9 May\n\n${CSV}`],
  ['units under the header', CSV.replace('\n', '\nms,°,°,m,m/s\n')],
  ['bracketed units, some left out', CSV.replace('\n', '\n,WGS84,WGS84,[m],\n')],
  ['spaces', CSV.replaceAll(',', ' , ')],
  ['a header repeated by joining files', CSV.replace('25\n', `25\n${HEADER}`)],
  [
    'other headers in another order',
    'Speed,LONGITUDE,Latitude,Note,Accuracy (m),Time\n12.25,15.6036,48.4102,a,4.5,1778313600\nNaN,15.6038,48.4103,b,n/a,1778313601.5',
  ],
  [
    'ISO times',
    CSV.replace('1778313600000', '2026-05-09 08:00:00').replace(
      '1778313601500',
      '2026-05-09T10:00:01.500+0200',
    ),
  ],
  ['GPX', GPX],
  ['GPX with a BOM', `\uFEFF${GPX}`],
  [
    'GPX with extensions under prefixes',
    gpxTrack(`<extensions><g:TrackPointExtension><g:speed>12.25</g:speed>
      <o:accuracy_horizontal>4.5</o:accuracy_horizontal></g:TrackPointExtension></extensions>`),
  ],
])('reads %s', (_, text) => {
  expect(readTrace(text)).toEqual(FIXES);
});

test.each([
  ['noPosition', CSV.replace('48.4103,15.6038', ',')],
  ['noPosition', CSV.replace('48.4103,15.6038', 'NaN,NaN')],
  ['noPosition', CSV.slice(0, -11)],
  ['noPosition', GPX.replace(' lon="15.6038" lat="48.4103"', '')],
  ['noTime', CSV.replace('1778313601500', '')],
  ['noTime', GPX.replace('<time>2026-05-09T10:00:01.5+02:00</time>', '')],
])('skips and reports a point with %s', (lack, text) => {
  const reported: string[] = [];
  expect(readTrace(text, (skipped) => reported.push(skipped))).toEqual([FIXES[0]]);
  expect(reported).toEqual([lack]);
});

test('does not take km/h for metres a second', () => {
  expect(readTrace(CSV.replace('\n', '\nms,°,°,m,km/h\n'))[0]).toEqual({
    ...FIXES[0],
    speedMs: null,
  });
});

test('keeps the order of delivery and the fixes that the rule will skip', () => {
  expect(readTrace('t,lat,lon,accuracyM\n1778313601000,0,0,-1\n1778313600000,48,15,99')).toEqual([
    { t: 1778313601000, lat: 0, lon: 0, accuracyM: -1, speedMs: null },
    { t: 1778313600000, lat: 48, lon: 15, accuracyM: 99, speedMs: null },
  ]);
});

test.each(
  [
    ['nothing', ' \n', { code: 'empty' }],
    ['only a header', HEADER, { code: 'empty' }],
    ['a missing column', 't;lat;speed\n1;2;3', { code: 'missingColumn', value: 'lon' }],
    [
      'two columns for one thing',
      't,time,lat,lon\n1,2,3,4',
      { code: 'duplicateColumn', value: 't' },
    ],
    [
      'decimal commas between commas',
      `${HEADER}1778313600000,48,4102,15,6036,4,5,12`,
      { code: 'badRow', row: 2 },
    ],
    ['rows without positions', `${HEADER}1778313600000,,\n,48,15`, { code: 'noPosition' }],
    ['an open quote', CSV.replace('48.4103', '"48.4103'), { code: 'badRow', row: 3 }],
    [
      'a word for a number',
      CSV.replace('4.5', 'good'),
      { code: 'badNumber', row: 2, value: 'good' },
    ],
    [
      'a latitude that lost its point',
      CSV.replace('48.4103', '484103'),
      { code: 'badNumber', row: 3, value: '484103' },
    ],
    [
      'a time that a spreadsheet rounded',
      CSV.replace('1778313600000', '1.77831E+12'),
      { code: 'badTime', row: 2, value: '1.77831E+12' },
    ],
    [
      'an ambiguous date',
      CSV.replace('1778313600000', '05/09/2026 08:00'),
      { code: 'badTime', row: 2 },
    ],
    [
      'a day that does not exist',
      CSV.replace('1778313600000', '2026-02-30T08:00:00Z'),
      { code: 'badTime', row: 2 },
    ],
    ['GPX that was cut off', GPX.slice(0, -20), { code: 'badGpx' }],
    ['other XML', '<kml></kml>', { code: 'badGpx' }],
    ['GPX without times', GPX.replace(/<time>.*?<\/time>/g, ''), { code: 'noTime' }],
    ['GPX nested without end', gpx('<a>'.repeat(5000) + '</a>'.repeat(5000)), { code: 'badGpx' }],
    [
      'GPX that refers to another file',
      '<!DOCTYPE gpx [<!ENTITY a SYSTEM "other.xml">]><gpx>&a;</gpx>',
      { code: 'badGpx' },
    ],
    ['a planned route', gpx('<rte><rtept lat="48" lon="15"/></rte>'), { code: 'noTime' }],
    ['too much', ' '.repeat(MAX_TRACE_CHARACTERS + 1), { code: 'tooLarge' }],
  ].map(([name, text, problem]) => ({ name, text: text as string, problem: problem as object })),
)('refuses $name', ({ text, problem }) => {
  expect(() => readTrace(text)).toThrow(TraceError);
  expect(() => readTrace(text)).toThrow(expect.objectContaining(problem));
});

describe('readGpx', () => {
  test('gives waypoints with their comments', () => {
    expect(readGpx(gpx('<wpt lat="48.41" lon="15.6"><cmt>Links</cmt></wpt>')).waypoints).toEqual([
      { lat: 48.41, lon: 15.6, name: '', desc: '', cmt: 'Links' },
    ]);
  });

  test('gives routes with their names and descriptions as text', () => {
    const { routes } = readGpx(
      gpx(`<rte><name>007</name><desc>Stein &amp; Und</desc>
        <rtept lat="48.41" lon="15.6"><name>1</name><desc><![CDATA[Links <hier>]]></desc></rtept>
        <rtept lat="48.42" lon="15.61"><desc>Ringstra&#223;e</desc></rtept></rte>`),
    );
    expect(routes).toMatchObject([
      {
        name: '007',
        desc: 'Stein & Und',
        points: [
          { lat: 48.41, name: '1', desc: 'Links <hier>' },
          { lon: 15.61, name: '', desc: 'Ringstraße' },
        ],
      },
    ]);
  });
});
