// Checks what a phone build needs and what can be checked without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const PLATFORMS = ['android', 'ios'];
const HERMES_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
// The bundles are never run, so a reserved domain stands in for the API.
const API_URL = 'https://fairjot.example/api/v1';

const require = createRequire(import.meta.url);
const rootDirectory = fileURLToPath(new URL('..', import.meta.url));
const resolveInPackage = (packageName, file) =>
  path.join(path.dirname(require.resolve(`${packageName}/package.json`)), file);

function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    cwd: rootDirectory,
    env: {...process.env, FAIRJOT_API_URL: API_URL},
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function runReactNativeCli(...cliArguments) {
  return runCommand(process.execPath, [
    resolveInPackage('react-native', 'cli.js'),
    ...cliArguments,
  ]);
}

/** A missing link compiles, and then crashes when the app imports the library. */
function checkAutolinking() {
  const {dependencies, project} = JSON.parse(runReactNativeCli('config'));
  const libraries = Object.values(dependencies);
  for (const platform of PLATFORMS) {
    assert.ok(project[platform], `The CLI finds no ${platform} project`);
    const unlinkedNames = libraries
      .filter(({platforms}) => !platforms[platform])
      .map(({name}) => name);
    assert.deepEqual(unlinkedNames, [], `Not linked on ${platform}: ${unlinkedNames.join(', ')}`);
  }
  console.log(`autolinking: ${libraries.length} libraries are linked on both platforms`);
}

function checkCodegen(outputDirectory) {
  runReactNativeCli('codegen', '--platform=all', `--outputPath=${outputDirectory}`);
  console.log('codegen: every native module specification is valid');
}

function buildBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  return bundlePath;
}

function checkBundle(platform, outputDirectory) {
  const bundlePath = buildBundle(platform, outputDirectory);
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sources = sourceMap.sources.map(source => path.relative(rootDirectory, source));
  const devSources = sources.filter(source => source.startsWith(`dev${path.sep}`));
  assert.ok(sources.includes('index.js'), `The ${platform} source map does not list index.js`);
  assert.deepEqual(devSources, [], `The ${platform} bundle contains ${devSources.join(', ')}`);
  assert.ok(
    readFileSync(bundlePath, 'utf8').includes(API_URL),
    `FAIRJOT_API_URL is not inlined in the ${platform} bundle`,
  );

  const bytecodePath = `${bundlePath}.hbc`;
  const compiler = resolveInPackage(
    'hermes-compiler',
    `hermesc/${HERMES_BINARIES[process.platform]}`,
  );
  runCommand(compiler, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fairjot-native-'));
try {
  checkAutolinking();
  checkCodegen(outputDirectory);
  PLATFORMS.forEach(platform => checkBundle(platform, outputDirectory));
} catch (error) {
  console.error(error.stdout ?? '', error.message);
  process.exitCode = 1;
} finally {
  rmSync(outputDirectory, {recursive: true, force: true});
}
