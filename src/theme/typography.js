export const TYPOGRAPHY = {
  message: { fontSize: 23, lineHeight: 33 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  word: { fontSize: 20, lineHeight: 28 },
  body: { fontSize: 17, lineHeight: 24 },
  strong: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  secondary: { fontSize: 15, lineHeight: 21 },
  control: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
};
