import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

/** Returns `parseText` of a UTF-8 file. Errors start with `filePath`. */
export function parseFile(filePath, parseText) {
  try {
    return parseText(new TextDecoder().decode(readFileSync(filePath)));
  } catch (error) {
    throw new Error(`${filePath}: ${error.message}`, { cause: error });
  }
}

/** Reads a CSV with a header as objects that `rowSchema` has cast and validated. */
export function readTable(filePath, rowSchema) {
  function validateRow(row, index) {
    try {
      return rowSchema.validateSync(row);
    } catch (error) {
      throw new Error(`data row ${index + 1}: ${error.message}`);
    }
  }

  return parseFile(filePath, text => {
    const { data, errors } = Papa.parse(text, {
      header: true,
      comments: '#',
      skipEmptyLines: true,
      transform: cell => cell.trim() || undefined,
    });
    if (data.length === 0) {
      throw new Error('no data rows');
    }
    if (errors.length > 0) {
      const [{ row = 0, message }] = errors;
      throw new Error(`data row ${row + 1}: ${message}`);
    }
    return data.map(validateRow);
  });
}
