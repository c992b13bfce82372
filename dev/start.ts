import { concurrently } from 'concurrently';
import { existsSync } from 'node:fs';

const SERVER_ENVIRONMENT_FILE = 'server/.env';

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}
if (existsSync(SERVER_ENVIRONMENT_FILE)) process.loadEnvFile(SERVER_ENVIRONMENT_FILE);

const {
  HOST = 'localhost',
  PORT = '4000',
  METRO_PORT = '8081',
  PREVIEW_PORT = '8082',
} = process.env as Partial<Record<string, string>>;

const expoEnvironment = {
  APP_VARIANT: 'development',
  EXPO_PUBLIC_API_URL: `http://${HOST}:${PORT}`,
  REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
  // These keep the Expo CLI from contacting Expo's services.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

console.log(`App in a browser  http://${HOST}:${PREVIEW_PORT}`);
console.log(`Metro for phones  http://${HOST}:${METRO_PORT}`);
console.log(`Company website   http://${HOST}:${PORT}/web/`);
console.log(`Sample shop       http://${HOST}:${PORT}/dev/shop\n`);
console.log('The server is ready when it prints the test logins. A first start also seeds the database.\n');

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server' },
    { name: 'phone', command: `expo start --dev-client --port ${METRO_PORT}`, env: expoEnvironment },
    { name: 'preview', command: `expo start dev/preview --port ${PREVIEW_PORT}`, env: expoEnvironment },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto', padPrefix: true },
);

result.catch(() => {
  process.exitCode = 1;
});
