const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

module.exports = function resolveModule(request, options) {
  // Firebase's React Native builds are ES modules; only Auth's differs in behaviour.
  const isFirebaseModule = /^@?firebase\//.test(request) && request !== '@firebase/auth';
  // Fixtures use the Admin SDK, whose dependencies expect Node.
  if (isFirebaseModule || ['uuid', 'jose'].includes(request)) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  // The `.native` files of react-native-worklets need its native runtime.
  if (
    options.basedir.includes('react-native-worklets') ||
    request.includes('react-native-worklets')
  ) {
    const extensions = options.extensions?.filter((extension) => !extension.includes('native'));
    return options.defaultResolver(request, { ...options, extensions });
  }
  return resolveReactNativeModule(request, options);
};
