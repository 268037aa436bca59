import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { createFontFaceRules } from './terminalFonts';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/generated/terminal.json');

async function bundleEntry(fileName: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(PROJECT_DIRECTORY, 'terminal-page', fileName)],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16', 'chrome100'],
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Allows the page's own script and embedded fonts, and no request of any kind. */
function createContentSecurityPolicy(script: string): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  return [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}'`,
    // xterm.js generates style elements for its theme and cell size.
    "style-src 'unsafe-inline'",
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

async function buildTerminalPage(): Promise<void> {
  const [script, styles, fontFaceRules] = await Promise.all([
    bundleEntry('main.ts'),
    bundleEntry('main.css'),
    createFontFaceRules(),
  ]);
  const html = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createContentSecurityPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<title>Terminal</title>
<style>${fontFaceRules}${styles}</style>
<body>
<script>${script}</script>
</html>`;
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, JSON.stringify({ html }));
}

void buildTerminalPage();
