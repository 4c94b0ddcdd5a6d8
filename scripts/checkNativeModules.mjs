// Checks that every native dependency autolinks and that codegen runs, for both platforms.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const CODEGEN_DIRECTORY = 'build/codegen';

const runNodeScript = scriptArguments =>
  execFileSync(process.execPath, scriptArguments, { encoding: 'utf8' });

const readManifest = directory => JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));

const hasNativeCode = packageName =>
  readdirSync(`node_modules/${packageName}`).some(
    fileName => fileName.endsWith('.podspec') || fileName === 'android',
  );

const assertAutolinked = packageNames => {
  const config = JSON.parse(runNodeScript(['node_modules/react-native/cli.js', 'config']));
  for (const platform of PLATFORMS) {
    const unlinkedNames = packageNames.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    assert.deepEqual(unlinkedNames, [], `packages do not autolink on ${platform}`);
    console.log(`${platform} autolinking: ${packageNames.length} packages`);
  }
};

const assertCodegenOutput = (platform, specNames) => {
  const outputDirectory = `${CODEGEN_DIRECTORY}/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  runNodeScript([
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', '.', '--targetPlatform', platform, '--outputPath', outputDirectory],
  ]);
  const entryNames = readdirSync(outputDirectory, { recursive: true }).map(
    entryPath => path.parse(entryPath).name,
  );
  const missingNames = specNames.filter(name => !entryNames.includes(name));
  assert.deepEqual(missingNames, [], `codegen wrote nothing for these specs on ${platform}`);
  console.log(`${platform} codegen: ${specNames.length} specs`);
};

const packageNames = Object.keys(readManifest('.').dependencies).filter(
  name => name !== 'react-native' && hasNativeCode(name),
);
const specNames = packageNames.flatMap(
  name => readManifest(`node_modules/${name}`).codegenConfig?.name ?? [],
);

assertAutolinked(packageNames);
PLATFORMS.forEach(platform => assertCodegenOutput(platform, specNames));
