import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

type ManifestElement = { $: Record<string, string> };

type IntrospectedConfig = {
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
      android: {
        gradleProperties: { key?: string; value?: string }[];
        manifest: {
          manifest: {
            'uses-permission': ManifestElement[];
            application: (ManifestElement & { service?: ManifestElement[] })[];
          };
        };
      };
    };
  };
};

type ExpoModules = {
  configuration?: { buildFromSource: string[] };
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
};

type ReactNativeModules = {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
};

const PROJECT_ROOT = path.resolve(__dirname, '../..');

function runExpoCommand(binaryName: string, commandArguments: string): unknown {
  const binaryPath = path.join(PROJECT_ROOT, 'node_modules/expo/bin', binaryName);
  const output = execFileSync(
    process.execPath,
    [binaryPath, ...commandArguments.split(' '), '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output);
}

const resolveExpoModules = (platform: string) =>
  runExpoCommand('autolinking', `resolve --platform ${platform}`) as ExpoModules;

const config = runExpoCommand('cli', 'config --type introspect') as IntrospectedConfig;
const { ios, android } = config._internal.modResults;

describe('iOS', () => {
  it('has a usage description for exactly the expected resources', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      // Added by expo-dev-client, which strips it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it('has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('has only the entitlement for the Wi-Fi name', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.networking.wifi-info': true });
  });

  it('follows the system theme', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('links the local module', () => {
    expect(resolveExpoModules('apple').modules).toContainEqual(
      expect.objectContaining({ packageName: 'device-status' }),
    );
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const expoModules = resolveExpoModules('android');

  /** Gradle merges these into the app's manifest, which introspection does not show. */
  function readLibraryPermissions(): string[] {
    const { dependencies } = runExpoCommand(
      'autolinking',
      'react-native-config --platform android',
    ) as ReactNativeModules;
    const projects = [
      ...expoModules.modules.flatMap((module) => module.projects ?? []),
      ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
    ];
    return projects
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      .flatMap(
        (manifestPath) =>
          readFileSync(manifestPath, 'utf8').match(
            /(?<=<uses-permission[^>]*android:name=")[^"]+/g,
          ) ?? [],
      );
  }

  it('has exactly the expected permissions after merging the library manifests', () => {
    const permissions = new Set(readLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission']) {
      const name = String(attributes['android:name']);
      if (attributes['tools:node'] === 'remove') permissions.delete(name);
      else permissions.add(name);
    }

    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('is excluded from backups', () => {
    expect(manifest.application[0]?.$['android:allowBackup']).toBe('false');
  });

  it('declares no background audio service', () => {
    expect(manifest.application[0]?.service ?? []).toEqual([]);
  });

  it('builds expo-camera from source without ML Kit', () => {
    expect(expoModules.configuration?.buildFromSource).toContain('expo-camera');
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' }),
    );
  });

  it('links the local module', () => {
    expect(expoModules.modules).toContainEqual(
      expect.objectContaining({ packageName: 'device-status' }),
    );
  });
});
