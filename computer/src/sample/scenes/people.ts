import type { Scene } from '../art/canvas';
import { drawFace } from '../drawFace';

const FRIENDS = [
  { skin: '#e3ac88', hair: '#3a2418', coat: '#d9553f' },
  { skin: '#b97f59', hair: '#1d130e', coat: '#f0b63c' },
  { skin: '#edbf9f', hair: '#7a4520', coat: '#2f7f86' },
];
const SHOULDERS = 'M-24 62 Q-84 74 -92 130 L-104 330 H104 L92 130 Q84 74 24 62Z';
const BLINK = { moment: 1, friend: 0 };

/** Three people in front of a view. In the second try at it, one of them blinks. */
export function friendsAt(view: Scene): Scene {
  return (canvas) => {
    view(canvas);
    const scale = canvas.half / 340;
    FRIENDS.forEach(({ coat, ...look }, friend) => {
      const eyes = canvas.moment === BLINK.moment && friend === BLINK.friend ? 'closed' : 'open';
      const side = friend - 1;
      canvas.at(
        { x: side * 165 * scale, y: 1000 - (235 - 18 * Math.abs(side)) * scale, scale, degrees: -5 * side },
        () => {
          canvas.fill(SHOULDERS, canvas.fade([coat, canvas.shaded(coat)]));
          canvas.stroke('M0 82 V330 M-66 160 L-70 330 M66 160 L70 330', canvas.shaded(coat, 0.6), 2);
          canvas.add(drawFace({ eyes, ...look }));
        },
      );
    });
  };
}
