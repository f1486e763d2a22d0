module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Required by @formatjs/intl-pluralrules.
    '@babel/plugin-transform-class-static-block',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
