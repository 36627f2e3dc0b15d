import {AppRegistry} from 'react-native';
import BootSplash from 'react-native-bootsplash';

import {createNativeServices} from '@/native/createNativeServices';

import {App} from './App';
import {name as appName} from './app.json';

const services = createNativeServices();

function hideSplashScreen() {
  BootSplash.hide({fade: true});
}

function Root() {
  return <App services={services} onReady={hideSplashScreen} />;
}

AppRegistry.registerComponent(appName, () => Root);
