import type { MainModule } from 'libheif-js/libheif-wasm/libheif.js';
import { UnreadableImage } from '../unreadableImage';

const ERROR_BYTES = 12;

/** libheif's C interface, since its JavaScript one reaches neither thumbnails nor tiles, and prints its errors. */
export class HeifScope {
  private readonly releases: (() => void)[] = [];

  constructor(readonly lib: MainModule) {}

  /** Frees `pointer` when the scope closes. */
  own(pointer: number, release: (pointer: number) => void): number {
    if (pointer === 0) throw new Error('There is not enough memory to decode this photo.');
    this.releases.push(() => release(pointer));
    return pointer;
  }

  allocate(bytes: number): number {
    return this.own(this.lib._malloc(bytes), this.lib._free);
  }

  /** Views are taken afresh each time, because growing the memory detaches the earlier ones. */
  bytes(pointer: number, length: number): Uint8Array {
    return (this.lib.HEAPU8 as Uint8Array).subarray(pointer, pointer + length);
  }

  word(pointer: number, index = 0): number {
    return (this.lib.HEAPU32 as Uint32Array)[pointer / 4 + index]!;
  }

  succeeds(call: (error: number) => void): boolean {
    const error = this.allocate(ERROR_BYTES);
    call(error);
    return this.word(error) === 0;
  }

  call(call: (error: number) => void): void {
    if (!this.succeeds(call)) throw new UnreadableImage();
  }

  /** For a call that hands back a new object through a pointer. */
  create(call: (error: number, out: number) => void, release: (pointer: number) => void): number {
    const out = this.allocate(4);
    this.call((error) => call(error, out));
    return this.own(this.word(out), release);
  }

  close(): void {
    for (const release of this.releases.splice(0).reverse()) release();
  }
}

let loading: Promise<MainModule> | undefined;

async function instantiate(): Promise<MainModule> {
  const { default: create } = await import('libheif-js/libheif-wasm/libheif-bundle.mjs');
  const silent = (): void => {};
  return create({ print: silent, printErr: silent });
}

export async function withLibheif<Result>(use: (scope: HeifScope) => Result | Promise<Result>): Promise<Result> {
  const scope = new HeifScope(await (loading ??= instantiate()));
  try {
    const result = await use(scope);
    scope.close();
    return result;
  } catch (error) {
    // A damaged file can leave the decoder's memory in any state, so all of it goes and the next photo starts anew.
    loading = undefined;
    throw error;
  }
}
