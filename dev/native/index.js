import { AppRegistry } from 'react-native';
import '../../src/platform/native/polyfills';
import { name } from '../../app.json';
import { DevApp } from './DevApp';

AppRegistry.registerComponent(name, () => DevApp);
