import {NavigationContainer} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {useStoreSelector} from '../store/hooks';
import {paint} from '../styles';
import darkTheme from '../themes/dark';
import lightTheme from '../themes/light';
import {useFormat} from './language-provider';
import {PAPER_SETTINGS} from './paper-settings';

interface Props {
  children: ReactNode;
}

const ThemeProvider = ({children}: Props) => {
  const {t} = useFormat();
  const appearance = useStoreSelector(state => state.settings.appearance);
  const system = useColorScheme();
  const wanted = appearance === 'system' ? system : appearance;
  const theme = wanted === 'dark' ? darkTheme : lightTheme;
  return (
    <SafeAreaProvider style={paint.fill(theme.colors.background)}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <NavigationContainer
        theme={theme}
        documentTitle={{formatter: () => t('common.appName')}}>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </NavigationContainer>
    </SafeAreaProvider>
  );
};

export default ThemeProvider;
