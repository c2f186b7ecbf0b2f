import { decodeMultiStream, encode } from '@msgpack/msgpack';
import type { Frame, LocalApi, Update } from '@photo-cleaner/core/localApi';
import { pacer } from '@photo-cleaner/core/work/slices';

const LOST = 'Lost contact with photo-cleaner. Check that it is still running in your terminal.';
/** A browser lets requests outlive their page up to 64 KiB in all, and two may be under way. */
const KEEPALIVE_BYTES = 32_000;

/** Rejects with a sentence for the user, unless the local process answers and agrees. */
export async function fetchLocal(address: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(address, init).catch(() => Promise.reject(new Error(LOST)));
  if (!response.ok) throw new Error(await response.text());
  return response;
}

async function* framesOf(response: Response): AsyncGenerator<Frame> {
  try {
    yield* decodeMultiStream(response.body!) as AsyncGenerator<Frame>;
  } catch {
    throw new Error(LOST);
  }
}

/** A page that is closing has no later turn, so a hidden one does not pause. */
async function bodyOf(values: readonly unknown[]): Promise<Blob> {
  const pace = pacer();
  const parts: Blob[] = [];
  for (const value of values) {
    if (parts.length > 1 && !document.hidden) await pace();
    parts.push(new Blob([encode(value)]));
  }
  return new Blob(parts);
}

export async function callLocal<Name extends keyof LocalApi>(
  name: Name,
  values: Parameters<LocalApi[Name]>,
  onUpdate?: (update: Update) => void,
): Promise<Awaited<ReturnType<LocalApi[Name]>>> {
  const body = await bodyOf(values);
  const keepalive = name === 'writeStored' && document.hidden && body.size < KEEPALIVE_BYTES;
  const response = await fetchLocal(`/api/${name}`, { method: 'POST', body, keepalive });
  const pace = pacer();
  let last: Frame | undefined;
  for await (last of framesOf(response)) {
    if ('result' in last || 'error' in last) continue;
    onUpdate?.(last);
    await pace();
  }
  if (last && 'result' in last) return last.result as Awaited<ReturnType<LocalApi[Name]>>;
  throw new Error(last && 'error' in last ? last.error : LOST);
}

export function localCall<Name extends keyof LocalApi>(name: Name): LocalApi[Name] {
  return ((...values: Parameters<LocalApi[Name]>) => callLocal(name, values)) as LocalApi[Name];
}
