import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { judgeFaces } from '../src/scoring/eyes';
import type { FaceMeasurement } from '../src/scoring/faceMeasurement';

/** How far each lid's middle lies above the corners, in eye widths. */
const OPEN = { upper: 0.21, lower: -0.1 };
const BLINK = { upper: -0.03, lower: -0.08 };
const HALF_BLINK = { upper: 0.02, lower: -0.1 };
const SMILING_SQUINT = { upper: 0.14, lower: 0.02 };
const LOOKING_DOWN = { upper: 0.07, lower: -0.19 };

function eye({ upper, lower } = OPEN, steps = 3, width = 30) {
  const lid = (arch: number) =>
    Array.from({ length: steps + 1 }, (_, i) => i / steps).map((t) => ({
      x: t * width,
      y: -4 * t * (1 - t) * arch * width,
    }));
  return { outline: [...lid(upper), ...lid(lower).slice(1, -1).reverse()] };
}

const sized = (side: number) => ({ box: { x: 0.3, y: 0.3, width: side, height: side } });

function face(lids = OPEN, changes: Partial<FaceMeasurement> = {}): FaceMeasurement {
  const eyes = [eye(lids), eye(lids)];
  return { ...sized(0.2), widthInPixels: 150, confidence: 0.9, yaw: 0, pitch: 0, eyes, ...changes };
}

const eyesOpen = (...faces: FaceMeasurement[]) => judgeFaces(faces).eyesOpen;

describe('one face', () => {
  it('scores open eyes fully and a blink not at all', () => {
    expect([eyesOpen(face(OPEN)), eyesOpen(face(BLINK))]).toEqual([1, 0]);
  });

  it('tells a smiling squint from a half blink, though the gap between the lids is the same', () => {
    expect(eyesOpen(face(SMILING_SQUINT))).toBeGreaterThan(0.8);
    expect(eyesOpen(face(HALF_BLINK))).toBeLessThan(0.2);
  });

  it('does not take a downward look for closed eyes', () => {
    expect(eyesOpen(face(LOOKING_DOWN))).toBeGreaterThan(0.4);
  });

  it('allows for a bowed head', () => {
    const lowered = { upper: 0.08, lower: -0.1 };
    expect(eyesOpen(face(lowered))).toBeLessThan(0.3);
    expect(eyesOpen(face(lowered, { pitch: 30 }))).toBeGreaterThan(0.4);
  });

  it('trusts the nearer eye of a turned head', () => {
    expect(eyesOpen(face(OPEN, { yaw: 30, eyes: [eye(OPEN), eye(BLINK, 3, 15)] }))).toBe(1);
    expect(eyesOpen(face(OPEN, { yaw: 30, eyes: [eye(BLINK), eye(OPEN, 3, 15)] }))).toBeLessThan(0.2);
  });

  it('scores an eye the same however its outline is numbered, scaled or tilted', () => {
    const outlines = fc.record({
      steps: fc.integer({ min: 3, max: 8 }),
      start: fc.nat(5),
      isReversed: fc.boolean(),
      width: fc.integer({ min: 10, max: 400 }),
      degrees: fc.integer({ min: -80, max: 80 }),
    });
    fc.assert(
      fc.property(outlines, ({ steps, start, isReversed, width, degrees }) => {
        const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
        const level = eye(SMILING_SQUINT, steps, width).outline;
        const tilted = level.map(({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos }));
        const outline = [...tilted.slice(start), ...tilted.slice(0, start)];
        if (isReversed) outline.reverse();
        expect(eyesOpen(face(OPEN, { eyes: [{ outline }, { outline }] }))).toBeCloseTo(eyesOpen(face(SMILING_SQUINT))!);
      }),
      { seed: 1 },
    );
  });

  const collapsed = { outline: Array.from({ length: 6 }, () => ({ x: 5, y: 5 })) };

  it.each<[string, Partial<FaceMeasurement>]>([
    ['a left profile', { yaw: -60 }],
    ['a right profile', { yaw: 60 }],
    ['a face too small to judge', { widthInPixels: 45 }],
    ['sunglasses', { visibility: { light: 0.2, detail: 0.8 } }],
    ['a blurred face', { visibility: { light: 0.9, detail: 0.3 } }],
    ['eyes that were not traced', { eyes: [] }],
    ['empty outlines', { eyes: [{ outline: [] }, { outline: [] }] }],
    ['outlines that are one point', { eyes: [collapsed, collapsed] }],
  ])('leaves the eyes unknown for %s', (_, changes) => {
    expect(judgeFaces([face(BLINK, changes)])).toEqual({ eyesOpen: null, faces: [{ ...sized(0.2), eyesOpen: null }] });
  });

  it('still sees plainly open eyes on a small face', () => {
    expect(eyesOpen(face(OPEN, { widthInPixels: 45 }))).toBe(1);
  });

  it('shows that a face is cut off', () => {
    const box = { x: -0.1, y: 0.9, width: 0.2, height: 0.2 };
    expect(judgeFaces([face(OPEN, { box })]).faces).toEqual([{ box, eyesOpen: 1 }]);
  });
});

describe('several faces', () => {
  it('is as closed as the one person who blinks', () => {
    expect(eyesOpen(face(), face(BLINK, sized(0.14)), face())).toBe(0);
  });

  it('judges the others when one face is unknown', () => {
    expect(eyesOpen(face(BLINK, { yaw: 70 }), face())).toBe(1);
  });

  it('ignores a passer-by, and lists the largest face first', () => {
    expect(judgeFaces([face(BLINK, sized(0.06)), face(OPEN, sized(0.15)), face()])).toEqual({
      eyesOpen: 1,
      faces: [0.2, 0.15].map((side) => ({ ...sized(side), eyesOpen: 1 })),
    });
  });

  it('ignores a distant figure in a landscape', () => {
    expect(judgeFaces([face(BLINK, sized(0.02))])).toEqual({ eyesOpen: null, faces: [] });
  });

  it('lets no unlikely face count, or make a passer-by of a real one', () => {
    expect(eyesOpen(face(BLINK, { ...sized(0.8), confidence: 0.2 }), face())).toBe(1);
  });
});
