import { parseArgs } from 'node:util';

/** Returns the command's only argument. Throws `usage` for any other count. */
export function parseDirectoryArgument(usage) {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) {
    throw new Error(`Usage: ${usage} (file layout: docs/accuracy.md)`);
  }
  return positionals[0];
}
