import { drawJpeg } from './canvas';

/** Fill color, x, y, width, height and corner radius. */
type Rectangle = [string, number, number, number, number, number];

const BOILER: Rectangle[] = [
  ['#b87333', 235, 320, 14, 130, 0],
  ['#b87333', 293, 320, 14, 130, 0],
  ['#c9a227', 351, 320, 14, 130, 0],
  ['#e8e8e8', 272, 0, 56, 70, 0],
  ['#fbfbfb', 190, 55, 220, 285, 14],
  ['#39424c', 215, 270, 170, 46, 8],
  ['#7fd1e8', 272, 283, 56, 20, 3],
];

const VENT: Rectangle[] = [
  ['#f4f1ea', 150, 105, 300, 240, 10],
  ...[0, 1, 2, 3, 4].map((row): Rectangle => ['#5d5a54', 178, 138 + row * 38, 244, 18, 9]),
];

const CONSUMER_UNIT: Rectangle[] = [
  ['#f2f2f2', 90, 115, 420, 220, 12],
  ['#c8ccd0', 112, 175, 376, 100, 6],
  ...[0, 1, 2, 3, 4, 5].map((column): Rectangle => ['#2b2f33', 132 + column * 48, 200, 28, 50, 4]),
  ['#d4380d', 425, 195, 46, 60, 4],
];

const SCENES = [
  { wallColor: '#aebdc7', rectangles: BOILER },
  { wallColor: '#cbbfa6', rectangles: VENT },
  { wallColor: '#9fae9d', rectangles: CONSUMER_UNIT },
];

/** Three 600 × 450 JPEGs, drawn so that the repository needs no photographs. */
export function drawSamplePhotos(): Promise<Uint8Array[]> {
  return Promise.all(
    SCENES.map(({ wallColor, rectangles }) =>
      drawJpeg(600, 450, (context) => {
        context.fillStyle = wallColor;
        context.fillRect(0, 0, 600, 450);
        context.shadowColor = 'rgba(0, 0, 0, 0.25)';
        context.shadowBlur = 12;
        for (const [color, x, y, width, height, cornerRadius] of rectangles) {
          context.fillStyle = color;
          context.beginPath();
          context.roundRect(x, y, width, height, cornerRadius);
          context.fill();
        }
      }),
    ),
  );
}
