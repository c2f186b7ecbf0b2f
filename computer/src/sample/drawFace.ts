export interface FaceLook {
  eyes: 'open' | 'closed' | 'sunglasses';
  skin?: string;
  hair?: string;
}

const INK = '#24140f';
const SHADOW = '#5c2614';
const OPEN_EYE = 'M10 -17 C14 -27 29 -28 35 -19 C29 -13 17 -13 10 -17Z';

/** The right eye; the left one is its mirror image. */
const EYES = {
  open: `<path d="${OPEN_EYE}" fill="#f4eee8"/>
    <circle cx="22" cy="-19.6" r="5.4" fill="#4f3420"/><circle cx="22" cy="-19.6" r="2.6" fill="#0d0806"/>
    <circle cx="23.6" cy="-21.4" r="1" fill="#fff"/>
    <path d="M10 -17 C14 -27 29 -28 35.5 -19" fill="none" stroke="${INK}" stroke-width="1.8"/>`,
  closed: `<ellipse cx="22.5" cy="-20" rx="10" ry="4.5" fill="#fff" opacity="0.16"/>
    <path d="M10 -17 C17 -11 29 -11 36 -18" fill="none" stroke="${INK}" stroke-width="2.2"/>`,
  sunglasses: `<path d="M0 -28 Q24 -34 47 -29 L43 -22 Q42 -1 24 -1 Q7 -1 5 -22 L0 -23Z" fill="#121216"/>`,
} as const;

/**
 * A head and neck as an SVG fragment, lifelike enough for the face models. The face is 100 wide and centred on the
 * origin; the hair reaches up to -92 and the neck down to 80.
 */
export function drawFace({ eyes, skin = '#e3ac88', hair = '#3a2418' }: FaceLook): string {
  const shade = (shape: string, opacity: number): string =>
    `<path d="${shape}" fill="${SHADOW}" opacity="${opacity}"/>`;
  const bothSides = (right: string): string => `${right}<g transform="scale(-1 1)">${right}</g>`;
  return `<g stroke-linecap="round">
    <path d="M-54 0 C-72 -60 -40 -92 0 -92 C40 -92 72 -60 54 0Z" fill="${hair}"/>
    <path d="M-24 30 V68 Q0 92 24 68 V30Z" fill="${skin}"/>${shade('M-24 30 V54 Q0 76 24 54 V30Z', 0.3)}
    ${bothSides(`<ellipse cx="51" cy="-8" rx="6" ry="13" fill="${skin}"/>${shade('M50 -17 Q58 -14 50 2Z', 0.3)}`)}
    <path d="M-50 -25 C-52 -90 52 -90 50 -25 C50 25 28 57 0 57 C-28 57 -50 25 -50 -25Z" fill="${skin}"/>
    ${bothSides(`
      ${shade('M50 -25 C50 25 28 57 0 57 C26 50 44 20 50 -25Z', 0.16)}
      ${shade('M6 -27 Q22 -35 39 -25 Q39 -9 22 -8 Q8 -10 6 -27Z', 0.13)}
      ${shade('M6 -24 Q4 -6 11 7 Q14 2 9 -8Z', 0.16)}
      <ellipse cx="30" cy="8" rx="11" ry="8" fill="#d9534a" opacity="0.13"/>
      <ellipse cx="5.5" cy="10" rx="2.8" ry="1.6" fill="${INK}" opacity="0.7"/>
      <path d="M8 -32 Q25 -38 41 -30 Q28 -42 9 -37Z" fill="${hair}"/>
      ${EYES[eyes]}`)}
    ${shade('M-12 6 Q0 11 12 6 Q11 13 0 15 Q-11 13 -12 6Z', 0.25)}
    <path d="M-20 26 Q-7 22 0 24 Q7 22 20 26 Q12 39 0 39 Q-12 39 -20 26Z" fill="#b4554e"/>
    <path d="M-18 26.5 Q0 29 18 26.5 Q0 38 -18 26.5Z" fill="#faf5ee" stroke="${SHADOW}" stroke-width="0.7"/>
    <path d="M-51 -22 C-62 -92 62 -96 51 -22 Q44 -52 20 -62 Q-10 -48 -40 -50 Q-48 -40 -51 -22Z" fill="${hair}"/>
  </g>`;
}
