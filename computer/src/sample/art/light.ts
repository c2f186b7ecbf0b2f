export interface Light {
  sky: readonly [top: string, middle: string, horizon: string];
  sun: string;
  /** What white looks like. */
  tint: string;
  shadow: string;
  water: string;
  hasLamps?: boolean;
}

export const LIGHTS = {
  dawn: {
    sky: ['#6f86c4', '#eab6c8', '#ffe4bc'],
    sun: '#fff6de',
    tint: '#ffebe2',
    shadow: '#38336a',
    water: '#4d67a8',
  },
  mist: {
    sky: ['#93b5bb', '#d8e0d4', '#f9efd8'],
    sun: '#f2694b',
    tint: '#f8f6ec',
    shadow: '#23424a',
    water: '#4f8a8e',
  },
  morning: {
    sky: ['#3c94d8', '#9bd4ee', '#fbf1d6'],
    sun: '#fffbe6',
    tint: '#fffaf0',
    shadow: '#1c3a5c',
    water: '#137fa8',
  },
  noon: {
    sky: ['#1461bd', '#49a7e8', '#cbecf9'],
    sun: '#ffffff',
    tint: '#ffffff',
    shadow: '#14305e',
    water: '#0a5fa6',
  },
  afternoon: {
    sky: ['#1f929b', '#8fd4c6', '#fbeec0'],
    sun: '#fff8d8',
    tint: '#fff6e0',
    shadow: '#143f4c',
    water: '#0a8088',
  },
  golden: {
    sky: ['#5a97b8', '#f0cd98', '#ffd27a'],
    sun: '#fff7d6',
    tint: '#ffe7bd',
    shadow: '#432c48',
    water: '#2b6c8a',
  },
  sunset: {
    sky: ['#4f3f90', '#ee6f72', '#ffc76e'],
    sun: '#fff1c2',
    tint: '#ffd2b8',
    shadow: '#321a4e',
    water: '#463682',
  },
  ember: {
    sky: ['#b5334f', '#f4793f', '#ffde90'],
    sun: '#fff6d8',
    tint: '#ffd3a6',
    shadow: '#42162f',
    water: '#7a2a4c',
  },
  dusk: {
    sky: ['#1b2464', '#6c50a2', '#f7a28c'],
    sun: '#ffefd6',
    tint: '#c4a8d4',
    shadow: '#191646',
    water: '#222a6c',
    hasLamps: true,
  },
  night: {
    sky: ['#0a1744', '#1a3f80', '#4c8fba'],
    sun: '#fbf4d8',
    tint: '#8fa8dc',
    shadow: '#0a1334',
    water: '#0d2352',
    hasLamps: true,
  },
} as const satisfies Record<string, Light>;

export type LightName = keyof typeof LIGHTS;

export const LAMPLIGHT = '#ffd57e';

function byChannel(a: string, b: string, combine: (a: number, b: number) => number): string {
  const [first, second] = [parseInt(a.slice(1), 16), parseInt(b.slice(1), 16)];
  const channel = (shift: number): number =>
    Math.round(combine((first >> shift) & 255, (second >> shift) & 255)) << shift;
  return `#${(channel(16) | channel(8) | channel(0)).toString(16).padStart(6, '0')}`;
}

export function mix(from: string, to: string, share: number): string {
  return byChannel(from, to, (a, b) => a + (b - a) * Math.min(1, Math.max(0, share)));
}

export function tinted(colour: string, tint: string): string {
  return byChannel(colour, tint, (a, b) => (a * b) / 255);
}
