// Each test image has a number, which is its width. That survives the server's re-encoding.
import sharp from 'sharp';
import {getBadgeCode} from './attendeeList.mjs';

const UNREADABLE_CARD_INTERVAL = 4;
const BADGE_INTERVAL = 5;

export function createImage(number) {
  const create = {width: number, height: 1, channels: 3, background: 'white'};
  return sharp({create}).png().toBuffer();
}

export async function readImageNumber(content) {
  return (await sharp(content).metadata()).width;
}

/** Returns the contact fields that the fake recognizer reads from image `number`. */
export function getCardFields(number) {
  if (number % UNREADABLE_CARD_INTERVAL === 0) {
    return {};
  }
  if (number % BADGE_INTERVAL === 0) {
    return {badgeCode: getBadgeCode(number)};
  }
  const lastName = `Card name ${number}`;
  return number % 2 === 0
    ? {lastName}
    : {lastName, title: `Card title ${number}`, company: `Card company ${number}`};
}
