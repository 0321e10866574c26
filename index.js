/** The phone entry point: injects the native adapters, the build's config and the catalog into App. */
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import bundledCatalog from './build/bundledCatalog.json';
import App from './src/App';
import { appConfig, mapboxAccessToken } from './src/config/buildConfig';
import { createNativeAdapters } from './src/device/createNativeAdapters';
import { deleteLibraryTemporaryFiles } from './src/device/deleteLibraryTemporaryFiles';

const device = createNativeAdapters(mapboxAccessToken);

function Root() {
  return (
    <App device={device} config={appConfig} bundledCatalog={bundledCatalog} />
  );
}

AppRegistry.registerComponent(appName, () => Root);
deleteLibraryTemporaryFiles();
