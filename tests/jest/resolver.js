const reactNativeResolver = require('@react-native/jest-preset/jest/resolver');

const NODE_PACKAGES =
  /(^|node_modules\/)@?(firebase|grpc|protobufjs|google|gaxios|jwks-rsa|sharp|opentelemetry)/;

/** Loads the Node builds of the Firebase SDKs and the JavaScript build of worklets. */
module.exports = (request, options) => {
  // Metro loads the source too. The CommonJS build's worklets capture the whole react-native module.
  if (request === '@gorhom/bottom-sheet') {
    return reactNativeResolver('@gorhom/bottom-sheet/src/index.ts', options);
  }
  if (NODE_PACKAGES.test(request) || NODE_PACKAGES.test(options.basedir)) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  if (`${request} ${options.basedir}`.includes('react-native-worklets')) {
    const extensions = options.extensions?.filter((extension) => !extension.includes('native'));
    return reactNativeResolver(request, { ...options, extensions });
  }
  return reactNativeResolver(request, options);
};
