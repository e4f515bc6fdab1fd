import Papa from 'papaparse';
import { parseDecimal } from '../src/utils/decimalParser';

const COLUMN_NAMES = ['t', 'lat', 'lon', 'speedMs', 'altM', 'accuracyM'];
const HEADER_PATTERN = /\blat\b/i;
const UNKNOWN_PATTERN = /^(|null|nan|na|n\/a)$/i;
const EXPONENT_PATTERN = /^[+-]?\d+([.,]\d+)?e[+-]?\d+$/i;

/** Returns the header and the non-blank rows below it, as `{ cells, lineNumber }`. */
function splitRows(text) {
  const lines = text.split(/\r\n?|\n/);
  // Loggers and spreadsheets may write a title above the header.
  const headerIndex = Math.max(
    lines.findIndex(line => HEADER_PATTERN.test(line)),
    0,
  );
  const getLineNumber = rowIndex => headerIndex + rowIndex + 1;
  // Only the header shows the delimiter: data rows may hold decimal commas.
  const { delimiter } = Papa.parse(lines[headerIndex]).meta;
  const { data, errors } = Papa.parse(lines.slice(headerIndex).join('\n'), {
    delimiter,
  });
  if (errors.length > 0) {
    const [{ row, message }] = errors;
    throw new Error(`Line ${getLineNumber(row)}: ${message}`);
  }
  return data
    .map((cells, rowIndex) => ({
      cells: cells.map(cell => cell.trim()),
      lineNumber: getLineNumber(rowIndex),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}

function normalizeColumnName(name) {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}

function findColumnIndex({ cells, lineNumber }, columnName) {
  const index = cells.findIndex(
    cell => normalizeColumnName(cell) === normalizeColumnName(columnName),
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
