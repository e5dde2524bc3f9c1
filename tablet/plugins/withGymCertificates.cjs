const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// This file overrides a manifest's usesCleartextTraffic, so debug builds need their own.
const ALLOWS_PLAIN_HTTP = { main: false, debug: true, debugOptimized: true };

const securityConfig = (allowsPlainHttp) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsPlainHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

function writeConfigs(mod) {
  for (const [variant, allowsPlainHttp] of Object.entries(ALLOWS_PLAIN_HTTP)) {
    const folder = join(mod.modRequest.platformProjectRoot, 'app/src', variant, 'res/xml');
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, 'network_security_config.xml'), securityConfig(allowsPlainHttp));
  }
  return mod;
}

function nameConfig(mod) {
  const { $: application } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  application['android:networkSecurityConfig'] = '@xml/network_security_config';
  return mod;
}

/** Trusts a certificate authority that the gym has installed on the tablet, as an iPad does. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeConfigs]), nameConfig);
