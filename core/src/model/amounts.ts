import prettyBytes from 'pretty-bytes';

/** Decimal, as the system's storage settings count. */
export function bytesText(bytes: number, isEstimated = false): string {
  return `${isEstimated ? 'about ' : ''}${prettyBytes(bytes)}`;
}

export function countText(count: number, noun: string, plural = `${noun}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? noun : plural}`;
}

export function timeLeftText(seconds: number): string {
  if (seconds < 55) return `${countText(Math.max(1, Math.ceil(seconds)), 'second')} left`;
  if (seconds < 90 * 60) return `about ${countText(Math.round(seconds / 60), 'minute')} left`;
  return `about ${countText(Math.round(seconds / 3600), 'hour')} left`;
}
