module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', {include: ['FAIRJOT_API_URL']}],
    'react-native-worklets/plugin',
  ],
  overrides: [
    // Without this assumption, each re-exported icon or component adds a getter to the bundle.
    {test: './src/design-system', assumptions: {constantReexports: true}},
  ],
};
