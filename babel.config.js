module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // react-intl ships class static blocks, which the preset does not compile.
    '@babel/plugin-transform-class-static-block',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
