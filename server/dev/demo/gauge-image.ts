import sharp from 'sharp';

const WIDTH = 800;
const HEIGHT = 600;
const RADIUS = 240;
const SCALE_HALF_ANGLE = 135;

const COLORS = {
  housing: [52, 84, 92],
  bezel: [176, 182, 186],
  face: [244, 241, 232],
  marking: [32, 36, 40],
  alert: [200, 48, 40],
};

/** Draws a dial gauge on a machine housing, as a JPEG. `fraction` is the needle's position, 0 to 1. */
export function drawGaugeImage(fraction: number): Promise<Buffer> {
  const pixels = Buffer.alloc(WIDTH * HEIGHT * 3);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const color = getColor(x - WIDTH / 2, HEIGHT / 2 - y, (2 * fraction - 1) * SCALE_HALF_ANGLE);
      const brightness = 1 - (0.3 * (x + y)) / (WIDTH + HEIGHT);
      pixels.set(
        color.map(channel => channel * brightness),
        (y * WIDTH + x) * 3,
      );
    }
  }
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
    .blur(0.8)
    .jpeg()
    .toBuffer();
}

/** Angles are degrees, clockwise from the top. */
function getColor(x: number, y: number, needleAngle: number): number[] {
  const distance = Math.hypot(x, y) / RADIUS;
  const angle = (Math.atan2(x, y) * 180) / Math.PI;
  const isOnScale = Math.abs(angle) <= SCALE_HALF_ANGLE + 1;
  if (distance > 1) return COLORS.housing;
  if (distance > 0.9) return COLORS.bezel;
  if (distance < 0.07) return COLORS.marking;
  if (distance < 0.74 && Math.abs(angle - needleAngle) * distance < 1.6 * (1 - distance))
    return COLORS.alert;
  if (!isOnScale || distance > 0.84 || distance < 0.72) return COLORS.face;
  if ((angle + SCALE_HALF_ANGLE + 1) % 27 < 2) return COLORS.marking;
  return angle > 81 && distance > 0.78 ? COLORS.alert : COLORS.face;
}
