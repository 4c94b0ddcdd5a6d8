// Builds the production JavaScript bundle for each platform and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build/phone';
const ALLOWED_SOURCE_PATTERN = /^(src\/(?!.*\.test\.)|node_modules\/|index\.js$|\w+\.json$|__)/;
const HERMESC_PATH = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
}[process.platform];

const buildBundle = (platform, bundlePath, sourceMapPath) =>
  execFileSync(
    process.execPath,
    [
      ...['node_modules/react-native/cli.js', 'bundle', '--platform', platform],
      ...['--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
      ...['--assets-dest', `${OUTPUT_DIRECTORY}/${platform}-assets`],
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );

/** Metro's generated modules, such as `__prelude__`, are listed among the sources. */
const assertOnlyReleaseSources = sourceMapPath => {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const unexpectedPaths = sources
    .filter(source => !source.startsWith('require-'))
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(sourcePath => !ALLOWED_SOURCE_PATTERN.test(sourcePath));
  if (unexpectedPaths.length > 0) {
    throw new Error(`${sourceMapPath} lists development files: ${unexpectedPaths.join(', ')}`);
  }
};

/** The flags are those of a release build. `-w` omits warnings about React Native's globals. */
const compileBytecode = (bundlePath, bytecodePath) =>
  execFileSync(
    HERMESC_PATH,
    ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  buildBundle(platform, bundlePath, sourceMapPath);
  assertOnlyReleaseSources(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(`${platform} bytecode: ${statSync(bytecodePath).size.toLocaleString('en-US')} bytes`);
}
