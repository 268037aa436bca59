import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { OpenSourceNotice } from '../src/types/openSourceNotice';

interface Manifest {
  name: string;
  version: string;
  private?: boolean;
  license?: string;
  licenses?: { type: string }[];
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

/** Production dependencies that run only on the build machine. Their own are skipped too. */
const BUILD_TOOL_PATTERNS = [
  /^@types\//,
  /^@babel\/(?!runtime$)/,
  /^babel-/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro|expo-modules-macros)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(commander|convert-source-map|expo-modules-autolinking|hermes-compiler|metro-source-map)$/,
  /^(patch-package|react-devtools-core|semver|tinyglobby|ws|xml2js|yargs)$/,
];

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function resolvePackageDirectory(name: string, fromDirectory: string): string {
  const directory = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  const parentDirectory = path.dirname(fromDirectory);
  if (parentDirectory === fromDirectory) throw new Error(`Package ${name} is not installed`);
  return resolvePackageDirectory(name, parentDirectory);
}

/** Returns the manifest of every shipped package by its directory, starting with the app's. */
function collectManifests(rootDirectory: string): Map<string, Manifest> {
  const manifests = new Map([[rootDirectory, readManifest(rootDirectory)]]);
  // A Map iterator also visits the entries that are added during the loop.
  for (const [directory, { dependencies = {} }] of manifests) {
    for (const name of Object.keys(dependencies)) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      const dependencyDirectory = resolvePackageDirectory(name, directory);
      manifests.set(dependencyDirectory, readManifest(dependencyDirectory));
    }
  }
  return manifests;
}

/** Joins hard-wrapped lines and removes rules, so that the text wraps to the screen. */
function reflowText(text: string): string {
  return text
    .replace(/^[ \t]*[-=*]{4,}[ \t]*\r?$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .join('\n\n');
}

function getLicenseName({ license, licenses }: Manifest): string {
  if (license?.startsWith('SEE LICENSE')) return 'See text';
  return license ?? licenses?.map(({ type }) => type).join(' OR ') ?? 'See text';
}

function readLicenseText(directory: string, manifest: Manifest): string {
  const texts = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  if (texts.length > 0) return reflowText(texts.join('\n\n'));
  const { author } = manifest;
  const authorName = typeof author === 'object' ? author.name : (author ?? 'its authors');
  return `Published by ${authorName} under the ${getLicenseName(manifest)} license. The package includes no license file.`;
}

export function createOpenSourceNotice(rootDirectory: string): OpenSourceNotice {
  const licenseTexts: string[] = [];

  function createEntry([directory, manifest]: [string, Manifest]) {
    const text = readLicenseText(directory, manifest);
    if (!licenseTexts.includes(text)) licenseTexts.push(text);
    const { name, version } = manifest;
    const textIndex = licenseTexts.indexOf(text);
    return { name, version, license: getLicenseName(manifest), textIndex };
  }

  const appEntry = createEntry([rootDirectory, readManifest(rootDirectory)]);
  const installedEntries = [...collectManifests(rootDirectory)]
    .filter(([, manifest]) => !manifest.private)
    .map(createEntry);
  // The same version of a package can be installed in several directories.
  const entriesById = new Map(
    installedEntries.map((entry) => [`${entry.name}@${entry.version}`, entry]),
  );
  const entries = [...entriesById.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
  return { appVersion: appEntry.version, entries: [appEntry, ...entries], licenseTexts };
}
