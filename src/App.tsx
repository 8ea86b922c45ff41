import {GestureHandlerRootView} from 'react-native-gesture-handler';

import AskProvider from './components/ask-provider';
import ErrorBoundary from './components/error-boundary';
import Housekeeping from './components/housekeeping';
import JournalGate from './components/journal-gate';
import LanguageProvider from './context/language-provider';
import ThemeProvider from './context/theme-provider';
import Navigation from './navigation';

const App = () => (
  <GestureHandlerRootView>
    <LanguageProvider>
      <ThemeProvider>
        <ErrorBoundary>
          <JournalGate>
            <AskProvider>
              <Navigation />
            </AskProvider>
            <Housekeeping />
          </JournalGate>
        </ErrorBoundary>
      </ThemeProvider>
    </LanguageProvider>
  </GestureHandlerRootView>
);

export default App;
