module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', {include: ['FAIRJOT_API_URL']}],
    'react-native-worklets/plugin',
  ],
};
