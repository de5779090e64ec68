const { withEntitlementsPlist } = require('expo/config-plugins');

/** Reminders are scheduled on the device, so the app needs no right to receive pushes. */
module.exports = config =>
  withEntitlementsPlist(config, entitlements => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
