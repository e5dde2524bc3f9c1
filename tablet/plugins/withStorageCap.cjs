const { AndroidConfig } = require('expo/config-plugins');

/** Android's AsyncStorage refuses writes past 6 MB, and unsent workouts are kept without limit. */
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin([
  { propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '1024' },
]);
