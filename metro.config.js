const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const SIMULATION_DIRECTORY = path.join(__dirname, 'src', 'simulation');

// An inline require runs at every call, and the simulation makes millions of calls.
const blockList = Object.fromEntries(
  readdirSync(SIMULATION_DIRECTORY).map(fileName => [
    path.join(SIMULATION_DIRECTORY, fileName),
    true,
  ]),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: { inlineRequires: { blockList } },
    }),
  },
});
