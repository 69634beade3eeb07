module.exports = function withSystemSearch(config) {
  return config;
};
