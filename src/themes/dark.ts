import {DarkTheme} from '@react-navigation/native';
import {MD3DarkTheme} from 'react-native-paper';

import {composeTheme, type JournalTheme} from './theme';

const darkTheme: JournalTheme = composeTheme(DarkTheme, MD3DarkTheme, {
  colors: {
    primary: '#A3C3FF',
    onPrimary: '#0A2A61',
    primaryContainer: '#27457D',
    onPrimaryContainer: '#DCE7FF',
    secondary: '#AEBCD4',
    onSecondary: '#16202F',
    secondaryContainer: '#27457D',
    onSecondaryContainer: '#DCE7FF',
    tertiary: '#A3C3FF',
    error: '#FFB1A9',
    onError: '#5E0F0A',
    errorContainer: '#6B211B',
    onErrorContainer: '#FFDDD9',
    background: '#0D1626',
    onBackground: '#E6ECF7',
    surface: '#0D1626',
    onSurface: '#E6ECF7',
    surfaceVariant: '#1B2A45',
    onSurfaceVariant: '#AEBCD4',
    outline: '#7F8FAB',
    outlineVariant: '#33456A',
    inverseSurface: '#DFE7F6',
    inverseOnSurface: '#16202F',
    inversePrimary: '#1B51B0',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    income: '#7FDBA6',
    pressed: 'rgba(255, 255, 255, 0.14)',
    elevation: {
      level0: 'transparent',
      level1: '#131F35',
      level2: '#17253E',
      level3: '#1B2A45',
      level4: '#1F304E',
      level5: '#233658',
    },
  },
  accents: {
    life: {ink: '#FFB0D8', tint: '#52284A'},
    money: {ink: '#8FE3B2', tint: '#17463A'},
    note: {ink: '#F2D47E', tint: '#473E22'},
    training: {ink: '#FFBB94', tint: '#523326'},
    goals: {ink: '#CDBEFF', tint: '#3A326E'},
    work: {ink: '#B0CCFF', tint: '#223F75'},
    health: {ink: '#8ADEE9', tint: '#144453'},
  },
});

export default darkTheme;
