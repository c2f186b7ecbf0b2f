import { isMissing } from '../library/diskErrors';

/** Null where the file or folder is not there. Any other failure is still one. */
export async function ifPresent<Result>(reading: Promise<Result>): Promise<Result | null> {
  try {
    return await reading;
  } catch (error) {
    if (isMissing(error)) return null;
    throw error;
  }
}
