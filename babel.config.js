/** Babel settings for Metro and Jest. The worklets plugin must stay last. */
module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      test: './src/config',
      plugins: [['module:react-native-dotenv', { quiet: true }]],
    },
  ],
};
