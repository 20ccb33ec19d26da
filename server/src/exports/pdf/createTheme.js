import {getReadableColor, getTextColorOn, mixColors} from '@fairjot/domain';

const WHITE = '#FFFFFF';
const TEXT_COLOR = '#12131C';
const SECONDARY_TEXT_COLOR = '#565C72';

/** An A4 page, in points. */
export const PAGE = {width: 595.28, height: 841.89, left: 48, right: 547.28, top: 48, bottom: 784};
export const CONTENT_WIDTH = PAGE.right - PAGE.left;

/** Derives the colors and text styles from the team's color. Text stays readable with any color. */
export function createTheme(primaryColor) {
  const tint = mixColors(primaryColor, WHITE, 0.92);
  const accent = getReadableColor(primaryColor, tint);
  const onPrimary = getTextColorOn(primaryColor);
  return {
    colors: {primary: primaryColor, accent, tint, paper: WHITE, border: '#DFE1EA', star: '#D98A06'},
    styles: {
      bannerTitle: {size: 24, color: onPrimary, isBold: true},
      bannerLabel: {size: 10.5, color: onPrimary, isBold: true},
      bannerText: {size: 10.5, color: onPrimary},
      badge: {size: 9, color: onPrimary, isBold: true},
      figure: {size: 22, color: accent, isBold: true},
      title: {size: 15, color: TEXT_COLOR, isBold: true},
      leadName: {size: 13, color: TEXT_COLOR, isBold: true},
      heading: {size: 10, color: accent, isBold: true},
      strong: {size: 9, color: TEXT_COLOR, isBold: true},
      warning: {size: 9, color: '#9A3412', isBold: true},
      body: {size: 9, color: TEXT_COLOR},
      label: {size: 9, color: SECONDARY_TEXT_COLOR},
      caption: {size: 7.5, color: SECONDARY_TEXT_COLOR},
    },
  };
}
