import {StyleSheet} from 'react-native';

export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  display: 'SpaceGrotesk-Bold',
};

export const typography = StyleSheet.create({
  display: {fontFamily: fonts.display, fontSize: 34, lineHeight: 42},
  title: {fontFamily: fonts.display, fontSize: 28, lineHeight: 34},
  heading: {fontFamily: fonts.display, fontSize: 20, lineHeight: 26},
  subheading: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22},
  bodySmall: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 17},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17},
});

export const MAX_FONT_SCALE = 2;

/** The limit for text in a box that cannot grow in width, such as a tab or an avatar. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
