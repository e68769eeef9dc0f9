/** Usage: tsx scripts/checkBundles.ts [OUTPUT_DIRECTORY], after `npm run build`. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
/** The first eight bytes of Hermes bytecode. */
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
/** Source map paths start at the project root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e)\/|^\/?src\/.*__tests__\//;
/** Its presence shows that the map's paths have the form that the pattern expects. */
const ENTRY_SOURCE_PATTERN = /^\/?index\.ts$/;

function findBundleProblems(bundlePath: string): string[] {
  const magicHex = readFileSync(bundlePath).toString('hex', 0, HERMES_MAGIC_HEX.length / 2);
  if (magicHex !== HERMES_MAGIC_HEX) return [`${bundlePath} is not Hermes bytecode`];
  const mapPath = `${bundlePath}.map`;
  if (!existsSync(mapPath)) return [`${bundlePath} has no source map`];
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `${bundlePath} contains ${source}`);
  if (!sources.some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
    problems.push(`${mapPath} does not list the entry point index.ts`);
  }
  return problems;
}

function findPlatformProblems(outputDirectory: string, platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  const bundleNames = fileNames.filter((name) => name.endsWith('.hbc'));
  if (bundleNames.length === 0) return [`${directory} has no Hermes bundle`];
  return bundleNames.flatMap((name) => findBundleProblems(path.join(directory, name)));
}

const outputDirectory = process.argv[2] ?? 'dist';
const problems = PLATFORMS.flatMap((platform) => findPlatformProblems(outputDirectory, platform));
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log('Both Hermes bundles exist and contain no development or test code.');
}
