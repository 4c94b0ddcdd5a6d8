// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { bundledDrugSearch } from './src/features/drugSearch/bundledDrugSearch';
import { createNativeServices } from './src/native/createNativeServices';

const services = { ...createNativeServices(), drugSearch: bundledDrugSearch };

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
