import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { measurePixels, PREVIEW_SIDE } from '../../computer/src/analyzer/pixelPass';
import type { RgbImage } from '../../computer/src/analyzer/rgbImage';
import { MODULE } from './project';
import { readSwift, runSwift } from './swift';

// prettier-ignore
const SIZES = [[512, 384], [341, 512], [512, 512], [333, 250], [512, 48], [512, 3], [2, 400], [19, 7], [1, 1]] as const;

const MAIN = `
import Foundation

var images: [[String: Any]] = []
while let words = readLine()?.split(separator: " ") {
  let rgb = [UInt8](Data(base64Encoded: String(words[2]))!)
  images.append(PixelPass.measure(rgb: rgb, width: Int(words[0])!, height: Int(words[1])!).fields)
}
let answer: [String: Any] = ["previewSide": PixelPass.previewSide, "images": images]
FileHandle.standardOutput.write(try JSONSerialization.data(withJSONObject: answer))
`;

/** Coloured ripples that clip to black and white, with noise that grows toward the bottom. */
function ripples(width: number, height: number): RgbImage {
  const noise = createHash('shake128', { outputLength: 3 * width * height }).digest();
  const data = noise.map((byte, i) => {
    const [x, y] = [Math.floor(i / 3) % width, Math.floor(i / 3 / width)];
    const level = 128 + 150 * Math.sin((x * x + 2 * x * y) / 4000 + (i % 3) / 2) + ((byte - 128) * y) / height;
    return Math.min(255, Math.max(0, level));
  });
  return { data, width, height };
}

function asJson(value: number | ArrayLike<number>): number | number[] {
  return typeof value === 'number' ? value : Array.from(value);
}

export function checkPixelParity(): void {
  const images = SIZES.map(([width, height]) => ripples(width, height));
  const lines = images.map(({ data, width, height }) => `${width} ${height} ${Buffer.from(data).toString('base64')}`);
  const sources = { ...readSwift([join(MODULE, 'ios/Pixels/PixelPass.swift')]), 'main.swift': MAIN };
  const swift = JSON.parse(runSwift(sources, lines.join('\n')));

  assert.equal(swift.previewSide, PREVIEW_SIDE, 'Swift asks for a preview of another size.');
  images.forEach((image, i) => {
    const expected = measurePixels(image);
    assert.deepEqual(Object.keys(swift.images[i]).sort(), Object.keys(expected).sort());
    for (const [field, value] of Object.entries(expected)) {
      assert.deepEqual(swift.images[i][field], asJson(value), `${field} differs at ${image.width}×${image.height}.`);
    }
  });
}
