/** Each value is both a font file's name (Android) and its PostScript name (iOS). */
export const FONT_FAMILIES = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
};

export const TEXT_SIZES = {
  display: {fontSize: 34, lineHeight: 42},
  title: {fontSize: 26, lineHeight: 32},
  heading: {fontSize: 20, lineHeight: 28},
  body: {fontSize: 16, lineHeight: 24},
  secondary: {fontSize: 15, lineHeight: 22},
  label: {fontSize: 14, lineHeight: 20},
  caption: {fontSize: 13, lineHeight: 18},
};
