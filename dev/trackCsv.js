import Papa from 'papaparse';
import { parseDecimal } from '../src/utils/decimalParser';

const COLUMN_NAMES = ['t', 'lat', 'lon', 'speedMs', 'altM', 'accuracyM'];
const UNKNOWN_PATTERN = /^(|null|nan|na|n\/a)$/i;
const EXPONENT_PATTERN = /^[+-]?\d+([.,]\d+)?e[+-]?\d+$/i;

/** Returns the rows that are not blank, as `{ cells, lineNumber }`. */
function splitRows(text) {
  // Only the header shows the delimiter: data rows may hold decimal commas.
  const [headerLine] = text.trimStart().split(/[\r\n]/, 1);
  const { delimiter } = Papa.parse(headerLine).meta;
  const { data, errors } = Papa.parse(text, { delimiter });
  if (errors.length > 0) {
    throw new Error(`Line ${errors[0].row + 1}: ${errors[0].message}`);
  }
  return data
    .map((cells, index) => ({
      cells: cells.map(cell => cell.trim()),
      lineNumber: index + 1,
    }))
    .filter(({ cells }) => cells.some(Boolean));
}

function findColumnIndex({ cells, lineNumber }, columnName) {
  const index = cells.findIndex(
    cell => cell.toLowerCase() === columnName.toLowerCase(),
  );
  if (index < 0) {
    throw new Error(
      `Line ${lineNumber}: the header has no column "${columnName}"; expected ${COLUMN_NAMES.join(',')}`,
    );
  }
  return index;
}

function parseCell(cell, decimalSeparator, cellLabel) {
  if (UNKNOWN_PATTERN.test(cell)) {
    return null;
  }
  const value = EXPONENT_PATTERN.test(cell)
    ? Number(cell.replace(',', '.'))
    : parseDecimal(cell, decimalSeparator);
  if (value === null) {
    throw new Error(`${cellLabel} is not a number: ${JSON.stringify(cell)}`);
  }
  return value;
}

/**
 * Reads a track as fixes `{ t, lat, lon, speedMs, altM, accuracyM }`. An empty
 * cell is null (unknown), and other columns are ignored.
 */
export function parseTrackCsv(text) {
  const [header, ...rows] = splitRows(text);
  if (rows.length === 0) {
    throw new Error('The CSV has no data rows');
  }
  const indexes = Object.fromEntries(
    COLUMN_NAMES.map(name => [name, findColumnIndex(header, name)]),
  );
  // A latitude has no thousands, so it settles how "1,234" reads in other columns.
  const hasDecimalCommas = rows.some(({ cells }) =>
    cells[indexes.lat]?.includes(','),
  );
  const decimalSeparator = hasDecimalCommas ? ',' : '.';

  return rows.map(({ cells, lineNumber }) => {
    if (cells.slice(header.cells.length).some(Boolean)) {
      throw new Error(
        `Line ${lineNumber}: ${cells.length} cells, but the header has ${header.cells.length}`,
      );
    }
    return Object.fromEntries(
      COLUMN_NAMES.map(name => [
        name,
        parseCell(
          cells[indexes[name]] ?? '',
          decimalSeparator,
          `Line ${lineNumber}: ${name}`,
        ),
      ]),
    );
  });
}
