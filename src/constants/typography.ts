import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '800', letterSpacing: -0.5 },
  largeFigure: { fontSize: 26, lineHeight: 31, fontWeight: '800' },
  figure: { fontSize: 21, lineHeight: 26, fontWeight: '800' },
  header: { fontSize: 18, lineHeight: 23, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
