import sharp from 'sharp';
import {readMedia} from '../media/mediaReader.js';

// In CSS pixels. The image has twice as many, for high-density displays.
const MAX_LOGO_WIDTH = 220;
const MAX_LOGO_HEIGHT = 56;
const PIXEL_RATIO = 2;

async function loadLogo({id, logoId}) {
  const media = logoId && (await readMedia(id, logoId));
  if (!media) {
    return null;
  }
  const {data, info} = await sharp(media.content)
    .resize(MAX_LOGO_WIDTH * PIXEL_RATIO, MAX_LOGO_HEIGHT * PIXEL_RATIO, {fit: 'inside'})
    .png()
    .toBuffer({resolveWithObject: true});
  // Outlook sizes an image only by its width and height attributes.
  const [width, height] = [info.width, info.height].map(size => Math.ceil(size / PIXEL_RATIO));
  return {content: data, width, height};
}

/** Returns what mails and public pages show of a team. `logo.content` is a PNG. */
export async function loadBrand(team) {
  const {name, primaryColor, mailFooter, privacyUrl} = team;
  return {name, primaryColor, mailFooter, privacyUrl, logo: await loadLogo(team)};
}
