import { SaxesParser } from 'saxes';
import { hasPosition } from '../simulation/geodesy';
import { parseGpxNumber, parseGpxTime } from './gpxValues';
import { ImportError } from './ImportError';

const NOT_GPX_MESSAGE =
  'This is not a GPX file. Export the drive as GPX and try again.';
const TRUNCATED_MESSAGE =
  'This file is cut off before its end. Export or download it again.';

function removePrefix(elementName) {
  const colonIndex = elementName.indexOf(':');
  return colonIndex === -1 ? elementName : elementName.slice(colonIndex + 1);
}

/**
 * A streaming reader of GPX 1.0 and 1.1. `finishParsing` returns the `tracks`
 * `[{ name, fixes }]` and counts of the points read, untimed and skipped.
 */
export function createGpxParser() {
  const parser = new SaxesParser();
  const result = {
    tracks: [],
    pointCount: 0,
    untimedPointCount: 0,
    skippedPointCount: 0,
  };
  const openElements = [];
  let isGpx = false;
  let isAtEnd = false;
  let track = null;
  let fix = null;
  let text = '';

  function closeTrackPoint() {
    result.pointCount += 1;
    if (fix.timestampMillis === null) {
      result.untimedPointCount += 1;
    }
    if (fix.timestampMillis !== null && hasPosition(fix)) {
      track.fixes.push(fix);
    } else {
      result.skippedPointCount += 1;
    }
    fix = null;
  }

  function closePointElement(name) {
    if (name === 'ele') {
      fix.altM = parseGpxNumber(text);
    } else if (name === 'time') {
      fix.timestampMillis = fix.timestampMillis ?? parseGpxTime(text);
    } else if (name === 'speed') {
      // A child of the point in GPX 1.0, and of its extensions in 1.1.
      fix.speedMs = parseGpxNumber(text);
    } else if (name === 'trkpt') {
      closeTrackPoint();
    }
  }

  function appendText(content) {
    text += content;
  }

  parser.on('text', appendText);
  parser.on('cdata', appendText);

  parser.on('opentag', element => {
    const name = removePrefix(element.name);
    if (!isGpx && name !== 'gpx') {
      throw new ImportError(NOT_GPX_MESSAGE);
    }
    isGpx = true;
    openElements.push(name);
    text = '';
    if (name === 'trk') {
      track = { name: '', fixes: [] };
      result.tracks.push(track);
    } else if (name === 'trkpt' && track) {
      fix = {
        timestampMillis: null,
        lat: parseGpxNumber(element.attributes.lat),
        lon: parseGpxNumber(element.attributes.lon),
        speedMs: null,
        altM: null,
      };
    }
  });

  parser.on('closetag', () => {
    const name = openElements.pop();
    if (fix) {
      closePointElement(name);
    } else if (
      name === 'name' &&
      openElements[openElements.length - 1] === 'trk'
    ) {
      track.name = text;
    }
  });

  parser.on('error', () => {
    if (!isGpx) {
      throw new ImportError(NOT_GPX_MESSAGE);
    }
    throw new ImportError(
      isAtEnd
        ? TRUNCATED_MESSAGE
        : `This file is damaged at line ${parser.line}. Export it again.`,
    );
  });

  function finishParsing() {
    isAtEnd = true;
    parser.close();
    return result;
  }

  return { parseChunk: chunk => parser.write(chunk), finishParsing };
}
