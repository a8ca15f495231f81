import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager always adds the `fetch` mode, but our task needs only `processing`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (infoPlist) => {
    const modes = infoPlist.modResults.UIBackgroundModes ?? [];
    infoPlist.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return infoPlist;
  });

export default withoutBackgroundFetch;
