import {DefaultTheme} from '@react-navigation/native';
import {MD3LightTheme} from 'react-native-paper';

import {composeTheme, type JournalTheme} from './theme';

const lightTheme: JournalTheme = composeTheme(DefaultTheme, MD3LightTheme, {
  colors: {
    primary: '#1F5BC4',
    onPrimary: '#FFFFFF',
    primaryContainer: '#D6E3FC',
    onPrimaryContainer: '#0C2F6E',
    secondary: '#48566E',
    onSecondary: '#FFFFFF',
    secondaryContainer: '#D6E3FC',
    onSecondaryContainer: '#0C2F6E',
    tertiary: '#1F5BC4',
    error: '#B0261F',
    onError: '#FFFFFF',
    errorContainer: '#FBDEDB',
    onErrorContainer: '#6B120D',
    background: '#F8FAFE',
    onBackground: '#16202F',
    surface: '#F8FAFE',
    onSurface: '#16202F',
    surfaceVariant: '#E7EEF9',
    onSurfaceVariant: '#48566E',
    outline: '#72819B',
    outlineVariant: '#C9D4E7',
    inverseSurface: '#22324F',
    inverseOnSurface: '#EEF3FC',
    inversePrimary: '#A3C3FF',
    backdrop: 'rgba(13, 22, 38, 0.45)',
    income: '#14683F',
    pressed: 'rgba(22, 32, 47, 0.12)',
    elevation: {
      level0: 'transparent',
      level1: '#F1F5FC',
      level2: '#EDF2FB',
      level3: '#F1F5FC',
      level4: '#E7EEF9',
      level5: '#E1EAF8',
    },
  },
  accents: {
    life: {ink: '#9A2F6B', tint: '#F9DDEC'},
    money: {ink: '#14683F', tint: '#CFEEDB'},
    note: {ink: '#755400', tint: '#F8EABF'},
    training: {ink: '#A03E0B', tint: '#FDE1CF'},
    goals: {ink: '#5B3DB8', tint: '#E4DDFB'},
    work: {ink: '#1B51B0', tint: '#D0E0FC'},
    health: {ink: '#0A6470', tint: '#CAECF0'},
  },
});

export default lightTheme;
