import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** Sets the maximum size of AsyncStorage's database on Android. The default, 6 MB, is too small for ten years of shots. */
const withAsyncStorageSize: ConfigPlugin<{ sizeMb: number }> = (config, { sizeMb }) =>
    withGradleProperties(config, (gradleConfig) => {
        gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradleConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            String(sizeMb)
        );
        return gradleConfig;
    });

export default withAsyncStorageSize;
