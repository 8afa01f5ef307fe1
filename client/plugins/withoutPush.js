const { withEntitlementsPlist } = require('expo/config-plugins');

// Nothing is pushed, but expo-notifications and expo-widgets always ask iOS for
// push. Listed before them in app.json, this runs after them.
module.exports = (config) =>
  withEntitlementsPlist(config, (changed) => {
    delete changed.modResults['aps-environment'];
    return changed;
  });
