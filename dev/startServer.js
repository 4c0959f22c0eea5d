// Starts Metro for the dev entry. Setting the variables here keeps the command portable to Windows.
const { spawn } = require('node:child_process');

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};
const hasDisplay =
  process.platform !== 'linux' || Boolean(process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY);

const server = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', __dirname, '--dev-client', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      ...OFFLINE_ENVIRONMENT,
      // Headless mode does not download or open the React Native DevTools window.
      ...(hasDisplay ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
      ...process.env,
    },
  },
);
process.on('SIGTERM', () => server.kill());
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
