import jsQR from 'jsqr';
import Svg, {Path} from 'react-native-svg';
import sharp from 'sharp';

const IMAGE_SIZE = 800;

/** Rasterizes a rendered `QrCode` element and returns the text that a scanner reads from it. */
export async function readQrCode(element) {
  const {viewBox} = element.findByType(Svg).props;
  const {d, fill} = element.findByType(Path).props;
  const svg = `<svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" viewBox="${viewBox}"><path d="${d}" fill="${fill}"/></svg>`;
  const pixels = await sharp(Buffer.from(svg))
    .flatten({background: 'white'})
    .ensureAlpha()
    .raw()
    .toBuffer();
  return jsQR(new Uint8ClampedArray(pixels), IMAGE_SIZE, IMAGE_SIZE)?.data;
}
