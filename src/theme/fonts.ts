/** Android selects a weight by family name; each name is also the file's base name in assets/fonts. */
export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
};
