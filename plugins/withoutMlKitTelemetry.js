module.exports = function withoutMlKitTelemetry(config) {
  return config;
};
