// One Metro server serves the phone and the browser preview. Expo prints only the phone's address.
import { spawnSync } from 'node:child_process';

const port = process.env.PORT ?? '8081';

console.log(`Browser preview:  http://localhost:${port}/preview.html`);
console.log(`With sample data: http://localhost:${port}/preview.html?data=sample\n`);

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', '--port', port, ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { ...process.env, APP_VARIANT: 'development', EXPO_PUBLIC_FOLDER: 'dev/public' },
  },
);
process.exitCode = status ?? 1;
