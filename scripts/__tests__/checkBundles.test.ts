import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const HERMES_BYTES = Buffer.from('c61fbc03c103191f', 'hex');
const RELEASE_SOURCES = ['/index.ts', '/src/App.tsx', '/node_modules/library/test/helper.js'];

let outputDirectory;

function writeBundle(platform, { sources = RELEASE_SOURCES, bytes = HERMES_BYTES } = {}) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, 'index.hbc'), bytes);
  writeFileSync(path.join(directory, 'index.hbc.map'), JSON.stringify({ sources }));
}

function runCheck() {
  const scriptPath = path.join(__dirname, '../checkBundles.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, outputDirectory], {
    encoding: 'utf8',
  });
}

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'bundles-'));
  writeBundle('ios');
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

it('accepts two release bundles', () => {
  writeBundle('android');
  expect(runCheck().status).toBe(0);
});

it('rejects a missing bundle', () => {
  expect(runCheck()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('android has no Hermes bundle'),
  });
});

it('rejects a bundle that is not bytecode', () => {
  writeBundle('android', { bytes: Buffer.from('var a = 1;') });
  expect(runCheck()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('is not Hermes bytecode'),
  });
});

it.each(['/dev/index.tsx', '/test/fakes/pulseCamera.tsx'])('rejects a bundle with %s', (source) => {
  writeBundle('android', { sources: [...RELEASE_SOURCES, source] });
  expect(runCheck()).toMatchObject({ status: 1, stderr: expect.stringContaining(source) });
});
