// Builds both release bundles and compiles them to Hermes bytecode, as the native builds do.
import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';

const MAX_BYTECODE_MB = 6.5;
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

for (const platform of ['android', 'ios']) {
  const outputDirectory = `build/bundles/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  mkdirSync(outputDirectory, {recursive: true});

  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    {stdio: 'inherit'},
  );
  execFileSync(
    HERMESC_PATH,
    // With a source map, as in a native release build, debug data stays out of the bytecode.
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );

  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
  if (sizeMb > MAX_BYTECODE_MB) {
    throw new Error(
      `${bytecodePath} exceeds MAX_BYTECODE_MB (${MAX_BYTECODE_MB})`,
    );
  }
}
