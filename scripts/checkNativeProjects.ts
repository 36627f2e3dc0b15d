// Runs the steps of a native build that need no SDK: autolinking and codegen.
import {execFileSync} from 'node:child_process';
import {readFileSync, readdirSync, rmSync} from 'node:fs';

const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const CODEGEN_DIRECTORY = 'build/codegen';
const PLATFORMS = ['android', 'ios'] as const;

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

interface Lockfile {
  packages: Record<string, {dev?: boolean; optional?: boolean}>;
}

/** Includes indirect dependencies, which autolinking skips. */
function findNativeModuleNames(): string[] {
  const {packages}: Lockfile = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  );
  return Object.entries(packages)
    .filter(([path, {dev, optional}]) => path !== '' && !dev && !optional)
    .filter(([path]) =>
      readdirSync(path).some(name => name.endsWith('.podspec')),
    )
    .map(([path]) => path.replace(/^node_modules\//, ''))
    .filter(name => name !== 'react-native');
}

function checkAutolinking(): void {
  const {dependencies}: AutolinkingConfig = JSON.parse(
    execFileSync('react-native', ['config'], {encoding: 'utf8'}),
  );
  const moduleNames = findNativeModuleNames();
  for (const platform of PLATFORMS) {
    const unlinkedNames = moduleNames.filter(
      name => !dependencies[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(
        `Autolinking on ${platform} omits ${unlinkedNames.join(', ')}`,
      );
    }
    console.log(`${platform}: ${moduleNames.length} native modules linked`);
  }
}

function checkCodegen(): void {
  rmSync(CODEGEN_DIRECTORY, {recursive: true, force: true});
  for (const platform of PLATFORMS) {
    execFileSync(
      process.execPath,
      [
        CODEGEN_SCRIPT,
        '--path=.',
        `--targetPlatform=${platform}`,
        `--outputPath=${CODEGEN_DIRECTORY}/${platform}`,
        // Without this, React Native's own output goes into node_modules.
        '--forceOutputPath',
      ],
      {encoding: 'utf8'},
    );
    console.log(`${platform}: codegen succeeded`);
  }
}

checkAutolinking();
checkCodegen();
