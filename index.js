// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';

import app from './app.json';
import App from './src/App';
import {createAppStore} from './src/store';

const {store, persistor} = createAppStore();

const Root = () => (
  <Provider store={store}>
    <PersistGate persistor={persistor}>
      <App />
    </PersistGate>
  </Provider>
);

AppRegistry.registerComponent(app.name, () => Root);
