import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';

import app from '../app.json';
import '../index';

// As on a phone, the tabs that are out of sight are then not drawn.
enableScreens();

AppRegistry.runApplication(app.name, {
  rootTag: document.getElementById('root'),
});
