module.exports = (api) => {
  api.cache(true);
  // zustand/middleware uses import.meta, which a classic script cannot hold.
  return {
    presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  };
};
