import {
  type Theme as NavigationTheme,
  useTheme,
} from '@react-navigation/native';
import merge from 'deepmerge';
import {StyleSheet} from 'react-native';
import type {MD3Theme} from 'react-native-paper';

import type {Category} from '../domain/categories';

export interface Accent {
  /** For text and icons, on the ground, a card or the tint. */
  ink: string;
  tint: string;
}

export interface Palette {
  colors: Partial<MD3Theme['colors']> & {income: string; pressed: string};
  accents: Record<Category, Accent>;
}

export type JournalTheme = MD3Theme & NavigationTheme & Palette;

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  bold: 'Inter-SemiBold',
};

const familyFor = (variant: string): string => {
  if (/^(display|headline|title)/.test(variant)) {
    return FONTS.bold;
  }
  return /^(label|medium)/.test(variant) ? FONTS.medium : FONTS.regular;
};

/** One theme serves both Paper and the navigator. */
export const composeTheme = (
  navigation: NavigationTheme,
  paper: MD3Theme,
  palette: Palette,
): JournalTheme => {
  const theme = merge.all([navigation, paper, palette]) as JournalTheme;
  const {background, onSurface, outlineVariant} = theme.colors;
  // Each weight is a file of its own, so the system must not embolden it again.
  const fonts = Object.keys(theme.fonts).map(variant => [
    variant,
    {fontFamily: familyFor(variant), fontWeight: '400', letterSpacing: 0},
  ]);
  const merged = merge(theme, {
    fonts: Object.fromEntries(fonts),
    colors: {card: background, text: onSurface, border: outlineVariant},
  }) as JournalTheme;
  // As style sheets they are worked out once, and not for each text.
  return {...merged, fonts: StyleSheet.create(merged.fonts)};
};

export const useJournalTheme = (): JournalTheme => useTheme() as JournalTheme;
