import dayjs from 'dayjs';

const padTwoDigits = value => String(value).padStart(2, '0');

/** "26:12", or "1:05:09" from one hour. */
export function formatStopwatch(durationS) {
  const hours = Math.floor(durationS / 3600);
  const minutes = Math.floor(durationS / 60) % 60;
  const seconds = padTwoDigits(Math.floor(durationS) % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** "18 s", "35 min" or "2 h 05 min". */
export function formatTimeSpan(durationS) {
  if (durationS < 60) {
    return `${Math.floor(durationS)} s`;
  }
  const minutes = Math.round(durationS / 60);
  return minutes < 60
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h ${padTwoDigits(minutes % 60)} min`;
}

/** "Today", "Yesterday" or "Fri 8 Jan", with the year unless it is today's. */
export function formatRelativeDay(dayKey, todayKey) {
  const day = dayjs(dayKey);
  if (dayKey === todayKey) {
    return 'Today';
  }
  if (day.add(1, 'day').isSame(todayKey, 'day')) {
    return 'Yesterday';
  }
  return day.format(
    day.isSame(todayKey, 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY',
  );
}
