import { splitIntoBatches } from '../utils/collections';
import { CorruptValueError } from './storageErrors';
import { getChunkCountKey, getChunkKey } from './storageKeys';
import { parseStoredText, readStoredValue } from './storedValue';
import { WRITE_STAGES } from './writeQueue';

// Android cannot read back a value over about 2 MB.
const POINTS_PER_CHUNK = 300;
const CHUNKS_PER_READ = 10;
const COLUMN_COUNT = 9;

function encodePoint(point) {
  const { t, lat, lon, speedMs, altM, accuracyM, segmentIndex, powerW, cumWh } =
    point;
  return [t, lat, lon, speedMs, altM, accuracyM, segmentIndex, powerW, cumWh];
}

// Array destructuring uses the iterator protocol, which is slow on Hermes.
function decodePoint(row) {
  return {
    t: row[0],
    lat: row[1],
    lon: row[2],
    speedMs: row[3],
    altM: row[4],
    accuracyM: row[5],
    segmentIndex: row[6],
    powerW: row[7],
    cumWh: row[8],
  };
}

function isChunk(value) {
  return (
    Array.isArray(value) && value.every(row => row?.length === COLUMN_COUNT)
  );
}

function isChunkCount(value) {
  return Number.isInteger(value) && value > 0;
}

export function createTrackRepository(writeQueue) {
  /** Appends to a track that already holds `storedPoints`. */
  function createTrackWriter(tripId, storedPoints = []) {
    let storedChunkCount = Math.ceil(storedPoints.length / POINTS_PER_CHUNK);
    let chunkIndex = Math.floor(storedPoints.length / POINTS_PER_CHUNK);
    let rows = storedPoints
      .slice(chunkIndex * POINTS_PER_CHUNK)
      .map(encodePoint);

    function writeChunk() {
      writeQueue.writeValue(
        getChunkKey(tripId, chunkIndex),
        rows,
        WRITE_STAGES.data,
      );
    }

    /** Rewrites the last chunk. Returns true when the chunk count changed as well. */
    function flushPoints() {
      writeChunk();
      if (storedChunkCount === chunkIndex + 1) {
        return false;
      }
      storedChunkCount = chunkIndex + 1;
      writeQueue.writeValue(
        getChunkCountKey(tripId),
        storedChunkCount,
        WRITE_STAGES.chunkCount,
      );
      return true;
    }

    function appendPoint(trackPoint) {
      if (rows.length === POINTS_PER_CHUNK) {
        writeChunk();
        chunkIndex += 1;
        rows = [];
      }
      rows.push(encodePoint(trackPoint));
    }

    return { appendPoint, flushPoints };
  }

  async function readChunks(keys) {
    const texts = await writeQueue.readTexts(keys);
    return texts.map((text, index) => {
      const rows = parseStoredText(text, isChunk);
      if (!rows) {
        throw new CorruptValueError(keys[index]);
      }
      return rows;
    });
  }

  /** Returns every point of the trip. Throws if any chunk is unreadable. */
  async function loadPoints(tripId) {
    const countKey = getChunkCountKey(tripId);
    const chunkCount = await readStoredValue(
      writeQueue,
      countKey,
      isChunkCount,
    );
    if (chunkCount === null) {
      throw new CorruptValueError(countKey);
    }
    const keys = Array.from({ length: chunkCount }, (_, index) =>
      getChunkKey(tripId, index),
    );
    const points = [];
    for (const batchKeys of splitIntoBatches(keys, CHUNKS_PER_READ)) {
      const chunks = await readChunks(batchKeys);
      chunks.forEach(rows =>
        rows.forEach(row => points.push(decodePoint(row))),
      );
    }
    return points;
  }

  return { createTrackWriter, loadPoints };
}
