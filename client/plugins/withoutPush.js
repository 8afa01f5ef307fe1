const { withEntitlementsPlist } = require('expo/config-plugins');

// Reminders are local, but expo-notifications always asks iOS for push. Listed
// before it in app.json, this runs after it.
module.exports = (config) =>
  withEntitlementsPlist(config, (changed) => {
    delete changed.modResults['aps-environment'];
    return changed;
  });
