const path = require('node:path');

// The layers that the browser tests run. Libraries and native adapters are not memoised.
const COMPILED_LAYERS = ['app', 'features', 'shared'];
const sources = COMPILED_LAYERS.map(name => path.join(__dirname, 'src', name));

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // React Compiler must be first.
    ['babel-plugin-react-compiler', { sources }],
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
