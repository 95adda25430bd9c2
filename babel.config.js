module.exports = (api) => {
  api.cache(true);
  return {
    // zustand's ES build reads import.meta, which Metro's web bundle cannot hold.
    presets: [
      ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
      'nativewind/babel',
    ],
  };
};
