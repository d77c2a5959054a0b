module.exports = {
  // Without this option zustand leaves `import.meta` in the web bundle, and the app never starts.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  // Bundles only the Paper components that are used.
  plugins: ['react-native-paper/babel'],
};
