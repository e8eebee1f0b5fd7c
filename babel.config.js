module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Loads only the Paper components that are imported.
    plugins: ['react-native-paper/babel'],
    env: { test: { plugins: ['dynamic-import-node'] } },
  };
};
