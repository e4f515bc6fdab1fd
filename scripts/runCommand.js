/** Awaits `main`. An error becomes one line on stderr and exit code 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.message.replace(/\s*[\r\n]\s*/g, ' '));
    process.exitCode = 1;
  }
}
