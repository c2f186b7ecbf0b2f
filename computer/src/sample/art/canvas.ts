import type { Size } from '../../images/size';
import { LAMPLIGHT, type Light, mix, tinted } from './light';
import { Random } from './random';
import { along, box, oval } from './shapes';

/** Scenes run from 0 at the top to this at the bottom, and from `-half` to `half` across. */
export const BOTTOM = 1000;

export type Scene = (canvas: Canvas) => void;

export interface Staging {
  seed: number;
  size: Size;
  light: Light;
  /** How often this kind of scene came before, so that each time can differ from the last. */
  variation: number;
  /** Counts the frames of one shot. Whatever moves has moved on by that much. */
  moment: number;
}

interface Placement {
  x: number;
  y: number;
  scale?: number;
  degrees?: number;
  isFlipped?: boolean;
}

export class Canvas extends Random {
  readonly light: Light;
  readonly moment: number;
  readonly half: number;
  private parts: string[] = [];
  private readonly definitions: string[] = [];

  constructor(private readonly staging: Staging) {
    super(staging.seed);
    this.light = staging.light;
    this.moment = staging.moment;
    this.half = (BOTTOM * staging.size.width) / staging.size.height / 2;
  }

  /** Takes each choice in turn, from one picture of a scene to the next. */
  inTurn<Item>(choices: readonly Item[]): Item {
    return choices[this.staging.variation % choices.length]!;
  }

  anyX(): number {
    return this.around(0, this.half);
  }

  /** The whole width between two heights. */
  band(top: number = 0, bottom: number = BOTTOM): string {
    return box(-this.half - 1, top, 2 * this.half + 2, bottom - top);
  }

  /** A colour in this light, fading into the haze as `distance` nears 1. */
  lit(colour: string, distance: number = 0): string {
    return this.shaded(colour, 0, distance);
  }

  shaded(colour: string, depth: number = 0.35, distance: number = 0): string {
    const { tint, shadow, sky } = this.light;
    return mix(mix(tinted(colour, tint), shadow, depth), mix(sky[1], sky[2], 0.55), distance);
  }

  glass(distance: number = 0): string {
    return this.light.hasLamps && this.chance(0.75) ? LAMPLIGHT : this.shaded('#35607f', 0.55, distance);
  }

  fill(shape: string, paint: string, opacity: number = 1): void {
    this.add(`<path d="${shape}" fill="${paint}" fill-opacity="${opacity}"/>`);
  }

  stroke(shape: string, paint: string, width: number, opacity: number = 1): void {
    this.add(`<path d="${shape}" fill="none" stroke="${paint}" stroke-width="${width}" stroke-opacity="${opacity}"/>`);
  }

  add(svg: string): void {
    this.parts.push(svg);
  }

  /** A paint that runs through `colours`, which may carry an alpha. */
  fade(colours: readonly string[], direction: 'down' | 'across' = 'down'): string {
    return `url(${this.define('linearGradient', direction === 'down' ? 'x2="0" y2="1"' : '', stopsOf(colours))})`;
  }

  glow(x: number, y: number, radius: number, colour: string, opacity: number = 0.8): void {
    const paint = this.define('radialGradient', '', stopsOf([colour, `${colour}70`, `${colour}24`, `${colour}00`]));
    this.fill(oval(x, y, radius), `url(${paint})`, opacity);
  }

  /** One shape for each corner of a grid over the whole frame. An SVG pattern takes ten times as long to draw. */
  allOver(side: number, shape: (x: number, y: number) => string): string {
    return along(-this.half, this.half + side, side, (x) => along(0, BOTTOM + side, side, (y) => shape(x, y)));
  }

  at({ x, y, scale = 1, degrees = 0, isFlipped = false }: Placement, draw: () => void): void {
    const transform = `translate(${x} ${y}) rotate(${degrees}) scale(${isFlipped ? -scale : scale} ${scale})`;
    this.add(`<g transform="${transform}">${this.captured(draw)}</g>`);
  }

  within(shape: string, draw: () => void): void {
    const clip = this.define('clipPath', '', `<path d="${shape}"/>`);
    this.add(`<g clip-path="url(${clip})">${this.captured(draw)}</g>`);
  }

  /** Repeats all that is drawn so far, upside down below `y`. */
  reflect(y: number): void {
    const above = this.define('g', '', this.parts.splice(0).join(''));
    this.within(this.band(0, y + 1), () => this.add(`<use href="${above}"/>`));
    this.within(this.band(y), () => this.add(`<use href="${above}" transform="matrix(1 0 0 -1 0 ${2 * y})"/>`));
  }

  toSvg(): string {
    const { size, seed, variation, moment } = this.staging;
    // No hand holds a camera quite the same way twice.
    const hand = new Random(seed + moment);
    const view = [hand.around(-this.half * 0.97, 4), hand.around(BOTTOM * 0.015, 4), this.half * 1.94, BOTTOM * 0.97];
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}" viewBox="${view.join(' ')}">
      <defs>${this.definitions.join('')}</defs><g transform="scale(${variation % 2 ? -1 : 1} 1)">${this.parts.join('')}</g></svg>`;
  }

  private define(element: string, attributes: string, content: string): string {
    const id = `d${this.definitions.length}`;
    this.definitions.push(`<${element} id="${id}" ${attributes}>${content}</${element}>`);
    return `#${id}`;
  }

  private captured(draw: () => void): string {
    const outer = this.parts;
    this.parts = [];
    draw();
    const inner = this.parts.join('');
    this.parts = outer;
    return inner;
  }
}

function stopsOf(colours: readonly string[]): string {
  return colours.map((colour, i) => `<stop offset="${i / (colours.length - 1)}" stop-color="${colour}"/>`).join('');
}
