import { CATEGORIES, type Category } from '@photo-cleaner/core/model/options';
import type { Day } from '@photo-cleaner/core/model/time';
import { InvalidArgumentError } from 'commander';

export function wholeNumber(least: number, most = Infinity): (text: string) => number {
  return (text) => {
    if (/^\d+$/.test(text) && Number(text) >= least && Number(text) <= most) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from ${least} ${most === Infinity ? 'up' : `to ${most}`}.`);
  };
}

export function day(text: string): Day {
  if (new Date(text).toJSON()?.slice(0, 10) === text) return text;
  throw new InvalidArgumentError('Give a date such as 2024-05-31.');
}

export function categories(text: string): Category[] {
  const names = text.split(',').map((name) => name.trim());
  const known = CATEGORIES.filter((category) => names.includes(category));
  if (known.length === new Set(names).size) return known;
  throw new InvalidArgumentError(`Choose from ${CATEGORIES.join(', ')}.`);
}

export function folderPath(text: string): string {
  if (text === '') throw new InvalidArgumentError('Give the path of a folder.');
  return text;
}
