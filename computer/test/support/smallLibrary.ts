import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { aComputer } from '../../../test/support/program';
import { writePhoto } from './photoFiles';

/** Removed when the test ends. */
export function aTestComputer() {
  const computer = aComputer();
  onTestFinished(computer.remove);
  return computer;
}

/** `day1.jpg` and so on, a day apart in Lisbon; the first `copies` of them also as `day1 copy.jpg`. */
export async function writeTrip(folder: string, { days = 4, copies = 1 } = {}) {
  for (let day = 1; day <= days; day++) {
    const taken = `2024-05-${String(day).padStart(2, '0')}T10:00:00`;
    const path = await writePhoto(join(folder, `day${day}.jpg`), {
      scene: day,
      taken,
      offset: '+01:00',
      gps: { lat: 38.71, lon: -9.13 },
    });
    if (day <= copies) copyFileSync(path, join(folder, `day${day} copy.jpg`));
  }
}

/** Each file under the folder, with a checksum of its bytes. */
export function filesIn(folder: string): Record<string, string> {
  const names = existsSync(folder) ? (readdirSync(folder, { recursive: true }) as string[]) : [];
  const files = names.filter((name) => statSync(join(folder, name)).isFile()).sort();
  return Object.fromEntries(
    files.map((name) => [
      name,
      createHash('sha1')
        .update(readFileSync(join(folder, name)))
        .digest('hex'),
    ]),
  );
}
