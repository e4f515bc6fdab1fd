module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      {
        allowlist: ['MAPS_SDK_KEY', 'GRID_INTENSITY_URL'],
        // Ignores a variable that only the shell sets: Gradle and Xcode read .env.
        safe: true,
        quiet: true,
      },
    ],
    // Must stay last.
    'react-native-worklets/plugin',
  ],
};
