module.exports = function withBinLinks(config) {
  return config;
};
