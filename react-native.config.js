module.exports = {
  dependencies: {
    // iOS registers with APNs directly, so its build has no Firebase.
    '@react-native-firebase/app': { platforms: { ios: null } },
    '@react-native-firebase/messaging': { platforms: { ios: null } },
    '@react-native-community/push-notification-ios': { platforms: { android: null } },
    // Only the phone dev entry uses Notifee. android/settings.gradle links it to debug builds.
    '@notifee/react-native': { platforms: { android: null, ios: { configurations: ['Debug'] } } },
  },
};
