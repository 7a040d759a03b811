const BUILD_VARIABLES = ['PUTLOG_API_URL', 'PUTLOG_GOOGLE_MAPS_KEY'];

module.exports = (api) => {
  if (api.env('production') && !process.env.PUTLOG_API_URL?.startsWith('https://')) {
    throw new Error('A release build needs PUTLOG_API_URL set to an https:// address');
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['module-resolver', { cwd: __dirname, alias: { '@': './src' } }],
      ['transform-inline-environment-variables', { include: BUILD_VARIABLES }],
      // zod uses this syntax.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
