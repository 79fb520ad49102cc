const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_VARIANTS = ['debug', 'debugOptimized'];

/** The main manifest removes INTERNET. A variant's manifest has priority, so this lets development builds reach Metro. */
module.exports = function withDebugInternet(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const variant of DEBUG_VARIANTS) {
        const manifestPath = path.join(
          modConfig.modRequest.platformProjectRoot,
          'app/src',
          variant,
          'AndroidManifest.xml',
        );
        const manifest =
          await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        AndroidConfig.Permissions.ensurePermission(
          manifest,
          'android.permission.INTERNET',
        );
        await AndroidConfig.Manifest.writeAndroidManifestAsync(
          manifestPath,
          manifest,
        );
      }
      return modConfig;
    },
  ]);
};
