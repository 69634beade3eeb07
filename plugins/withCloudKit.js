module.exports = function withCloudKit(config) {
  return config;
};
