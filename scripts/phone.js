// The server on the local network, and Expo's QR code for an app that points at it. Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { readConfig } from '../server/config.js';
import { listen, openServer } from '../server/start.js';

const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vEthernet|utun|tun|tailscale)/;

function localAddress() {
  return Object.entries(networkInterfaces())
    .flatMap(([name, addresses]) => (VIRTUAL.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const address = process.env.HOST && process.env.HOST !== '0.0.0.0' ? process.env.HOST : localAddress();
if (!address) {
  console.error('This computer is on no network that a phone could reach. Join one, or set HOST to its address.');
  process.exit(1);
}

const app = await openServer(readConfig({ ...process.env, HOST: address }));
await listen(app);

const require = createRequire(import.meta.url);
const [sdk] = require('expo/package.json').version.split('.');
console.log(`
The phone needs Expo Go for SDK ${sdk}, and the one in its store may be for another.
  Android: open https://expo.dev/go on the phone and choose SDK ${sdk}.
  iPhone or iPad: open https://sign.expo.dev, choose SDK ${sdk}, and follow its steps with your Apple ID.
`);

const expoCli = require.resolve('expo/bin/cli');
const expo = spawn(process.execPath, [expoCli, 'start', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_SERVER_URL: app.listeningOrigin, REACT_NATIVE_PACKAGER_HOSTNAME: address },
});
process.on('SIGTERM', () => expo.kill());
expo.on('exit', (code) => {
  process.exitCode = code ?? 0;
  app.close();
});
