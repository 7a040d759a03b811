import { COLORS } from '@/constants/colors';

interface ToneColors {
  solid: string;
  onSolid: string;
  tint: string;
  /** At least 4.5:1 on `tint` and on white. */
  text: string;
}

export const TONES = {
  neutral: { solid: '#475569', onSolid: '#FFFFFF', tint: '#E8EDF3', text: '#475569' },
  brand: { solid: COLORS.brand, onSolid: '#FFFFFF', tint: COLORS.brandTint, text: COLORS.brand },
  green: { solid: COLORS.tagGreen, onSolid: '#FFFFFF', tint: '#DCFCE7', text: '#166534' },
  yellow: {
    solid: COLORS.tagYellow,
    onSolid: COLORS.text,
    tint: COLORS.waitingTint,
    text: COLORS.waiting,
  },
  red: { solid: COLORS.tagRed, onSolid: '#FFFFFF', tint: '#FEE2E2', text: COLORS.danger },
  blue: { solid: '#1D4ED8', onSolid: '#FFFFFF', tint: '#DBEAFE', text: '#1D4ED8' },
  purple: { solid: '#6D28D9', onSolid: '#FFFFFF', tint: '#EDE9FE', text: '#6D28D9' },
  orange: { solid: '#B45309', onSolid: '#FFFFFF', tint: '#FEF3C7', text: '#92400E' },
} as const satisfies Record<string, ToneColors>;

export type Tone = keyof typeof TONES;
