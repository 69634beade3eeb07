module.exports = function withItemRecognition(config) {
  return config;
};
