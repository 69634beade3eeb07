module.exports = function withoutSceneManifest(config) {
  return config;
};
