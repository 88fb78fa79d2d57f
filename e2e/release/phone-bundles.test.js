import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const ROOT = path.resolve(import.meta.dirname, '../..');
const MOBILE = path.join(ROOT, 'mobile');
const API_URL = 'https://api.beehiveseats.test';
const MAY_SHIP = /^(mobile\/(index\.js|app\.json|src\/)|core\/src\/|((mobile|core)\/)?node_modules\/)/;
const BROWSER_ONLY = /node_modules\/(react-native-web|react-dom)\//;

const HERMES_BUILD = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[process.platform];
const HERMES = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMES_BUILD, 'hermesc');
const hermesRunsHere = process.platform !== 'linux' || process.arch === 'x64';

const run = promisify(execFile);
const output = await mkdtemp(path.join(tmpdir(), 'beehive-phone-'));
afterAll(() => rm(output, { recursive: true }));

function reactNative(args, apiUrl = API_URL) {
  return run(process.execPath, [path.join(ROOT, 'node_modules/react-native/cli.js'), ...args], {
    cwd: MOBILE,
    env: { ...process.env, NODE_ENV: 'production', BEEHIVE_API_URL: apiUrl },
  });
}

function bundle(platform, file, apiUrl) {
  const outputs = [`--bundle-output=${file}`, `--sourcemap-output=${file}.map`];
  // As in Gradle's and Xcode's builds, minifying is left to Hermes.
  const release = ['--entry-file=index.js', '--dev=false', '--minify=false'];
  return reactNative(['bundle', `--platform=${platform}`, ...release, ...outputs], apiUrl);
}

test.each(['', `${API_URL}/api`])('bundling for the address "%s" stops with one line', async (apiUrl) => {
  await expect(bundle('ios', path.join(output, 'refused.js'), apiUrl)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Set BEEHIVE_API_URL .*\n$/),
  });
});

describe.each(['android', 'ios'])('the %s release bundle', (platform) => {
  const file = path.join(output, `${platform}.js`);
  beforeAll(async () => {
    await bundle(platform, file);
  });

  test('holds the app and its real services, and nothing from dev/, test/ or the browser preview', async () => {
    const { sources } = JSON.parse(await readFile(`${file}.map`, 'utf8'));
    // The sources that aren't paths are Metro's own prelude and start-up calls.
    const files = sources.filter(path.isAbsolute).map((source) => path.relative(ROOT, source));

    expect(files).toEqual(
      expect.arrayContaining([
        'mobile/src/App.js',
        'mobile/src/services/native/tokenStore.js',
        'core/src/pricing.js',
      ]),
    );
    expect(files.filter((name) => !MAY_SHIP.test(name) || BROWSER_ONLY.test(name))).toEqual([]);
  });

  test("has the server's address built in", async () => {
    const code = await readFile(file, 'utf8');

    expect(code.includes(`apiUrl: "${API_URL}"`)).toBe(true);
  });

  test.runIf(hermesRunsHere)('compiles to Hermes bytecode', async () => {
    await run(HERMES, ['-emit-binary', '-O', '-w', '-out', `${file}.hbc`, file]);

    expect((await stat(`${file}.hbc`)).size).toBeGreaterThan(0);
  });
});

describe('the native projects', () => {
  let project, libraries;
  beforeAll(async () => {
    const config = JSON.parse((await reactNative(['config'])).stdout);
    project = config.project;
    libraries = Object.values(config.dependencies);
  });

  test('are found by autolinking, with every native library linked to both', () => {
    expect(project.android.applicationId).toBe('com.beehiveseats.app');
    expect(project.ios.xcodeProject.name).toMatch(/^BeehiveSeats\./);
    expect(libraries.map(({ name }) => name)).toContain('react-native-keychain');
    expect(libraries.filter(({ platforms }) => !platforms.android || !platforms.ios)).toEqual([]);
  });

  test.each(['android', 'ios'])('get generated %s code for every native library', async (platform) => {
    const folder = path.join(output, `codegen-${platform}`);
    await reactNative(['codegen', `--platform=${platform}`, `--outputPath=${folder}`]);

    const generated = (await readdir(folder, { recursive: true })).join('\n');
    const withoutCode = libraries.filter(
      ({ platforms }) => !generated.includes(platforms.android.libraryName),
    );
    // The icon package holds a font and no code.
    expect(withoutCode.map(({ name }) => name).filter((name) => !name.includes('vector-icons'))).toEqual([]);
  });

  test('register every font with iOS, which finds none by itself', async () => {
    const fonts = (await readdir(path.join(MOBILE, 'assets/fonts'))).filter((name) => name.endsWith('.ttf'));
    const info = await readFile(path.join(MOBILE, 'ios/BeehiveSeats/Info.plist'), 'utf8');
    const xcode = await readFile(path.join(MOBILE, 'ios/BeehiveSeats.xcodeproj/project.pbxproj'), 'utf8');

    expect(info.match(/[\w-]+\.ttf/g).sort()).toEqual(['MaterialDesignIcons.ttf', ...fonts].sort());
    expect(fonts.filter((font) => !xcode.includes(`${font} in Resources */,`))).toEqual([]);
  });
});
