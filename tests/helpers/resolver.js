const resolveAsExpo = require(require("jest-expo/jest-preset").resolver);

/**
 * Packages give their Node builds, so that a test can load the backend and sharp beside the app.
 * Auth gives its phone build, which is the one that keeps a sign-in in AsyncStorage.
 */
module.exports = function resolve(request, options) {
  if (request === "@firebase/auth" || !options.conditions) return resolveAsExpo(request, options);
  return resolveAsExpo(request, { ...options, conditions: ["node", ...options.conditions] });
};
