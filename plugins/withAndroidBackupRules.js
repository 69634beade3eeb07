module.exports = function withAndroidBackupRules(config) {
  return config;
};
