import { readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(relativePath) {
  return path.resolve(__dirname, '../..', relativePath);
}

/** Collapses whitespace, so that assertions do not depend on formatting. */
export function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8')
    .replace(/\s+/g, ' ')
    .replace(/> </g, '><');
}
