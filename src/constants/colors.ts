/** The source of every colour class (`bg-surface`) and of `useThemeColors`. */
export const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F3F5F8',
  /** A control that sits on top of `surface`. */
  raised: '#FFFFFF',
  divider: '#E8EBF0',
  text: '#12161F',
  textSecondary: '#566072',
  iconMuted: '#8791A2',
  accent: '#0E5FD8',
  accentFill: '#0E5FD8',
  accentTint: '#EAF2FF',
  header: '#0A2552',
  headerRaised: '#2A4168',
  headerTextSecondary: '#BCD2F5',
  danger: '#C4162A',
  dangerFill: '#C4162A',
  dangerTint: '#FDEEF0',
  star: '#FFC233',
  starOutline: '#B87F00',
  cold: '#5AA5F0',
  mild: '#F0B040',
  hot: '#F07F3C',
  white: '#FFFFFF',
  scrim: '#00000080',
  overlay: '#000000D9',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#10141C',
  surface: '#1C222E',
  raised: '#323B4D',
  divider: '#262D3B',
  text: '#F2F4F8',
  textSecondary: '#A4AEBF',
  iconMuted: '#7C8698',
  accent: '#7FB2FF',
  accentTint: '#16294A',
  danger: '#FF8A95',
  dangerTint: '#34191E',
  starOutline: '#FFC233',
  scrim: '#000000B3',
  // Black would disappear against the dark background.
  overlay: '#3A4458F2',
};

/** The shadow of a control that floats above a map or a track. */
export const FLOATING_SHADOW = {boxShadow: '0 1px 4px rgba(10, 20, 40, 0.2)'};

export function getThemeColors(colorScheme?: string | null): ThemeColors {
  return colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
