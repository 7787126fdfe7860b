// Only Jest reads this file. It cannot run `import()` in CommonJS without the plugin.
module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [{ test: './backend', plugins: ['@babel/plugin-transform-dynamic-import'] }],
};
