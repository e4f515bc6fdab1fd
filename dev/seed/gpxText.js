function buildPointXml({ t, lat, lon, speedMs, altM }, startMillis) {
  const time = new Date(startMillis + t * 1000)
    .toISOString()
    .replace('.000', '');
  const speed = `<speed>${speedMs.toFixed(2)}</speed>`;
  return `<trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"><ele>${altM.toFixed(1)}</ele><time>${time}</time>${speed}</trkpt>`;
}

/** A GPX 1.0 document with one track for each drive `{ fixes, startMillis, name }`. */
export function buildGpxText(drives) {
  const tracks = drives.flatMap(({ fixes, startMillis, name = '' }) => [
    `<trk><name>${name}</name><trkseg>`,
    fixes.map(fix => buildPointXml(fix, startMillis)).join('\n'),
    '</trkseg></trk>',
  ]);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.0" creator="Kilotrip" xmlns="http://www.topografix.com/GPX/1/0">',
    ...tracks,
    '</gpx>',
  ].join('\n');
}
