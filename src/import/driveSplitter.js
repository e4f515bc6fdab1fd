import { MAX_INTERVAL_S } from '../simulation/fixFilter';

const MAX_BREAK_MILLIS = MAX_INTERVAL_S * 1000;

function continuesDrive(drive, fix) {
  const breakMillis =
    fix.timestampMillis - drive.fixes[drive.fixes.length - 1].timestampMillis;
  return breakMillis >= 0 && breakMillis <= MAX_BREAK_MILLIS;
}

function sortByTime(fixes) {
  // Nearly every file is in order, and sorting a large one would block the thread.
  const isSorted = fixes.every(
    (fix, index) =>
      index === 0 || fixes[index - 1].timestampMillis <= fix.timestampMillis,
  );
  return isSorted
    ? fixes
    : [...fixes].sort((a, b) => a.timestampMillis - b.timestampMillis);
}

function splitAtBreaks({ name, fixes }) {
  const drives = [];
  sortByTime(fixes).forEach(fix => {
    const drive = drives[drives.length - 1];
    if (drive && continuesDrive(drive, fix)) {
      drive.fixes.push(fix);
    } else {
      drives.push({ name, fixes: [fix] });
    }
  });
  return drives;
}

/**
 * Regroups `{ name, fixes }` tracks into drives, in time order. Tracks that follow
 * each other without a break are joined; tracks that overlap in time are not.
 */
export function splitIntoDrives(tracks) {
  const parts = tracks
    .flatMap(splitAtBreaks)
    .sort((a, b) => a.fixes[0].timestampMillis - b.fixes[0].timestampMillis);
  const drives = [];
  parts.forEach(part => {
    const drive = drives[drives.length - 1];
    if (drive && continuesDrive(drive, part.fixes[0])) {
      drive.fixes = drive.fixes.concat(part.fixes);
    } else {
      drives.push(part);
    }
  });
  return drives;
}
