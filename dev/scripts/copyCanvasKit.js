// The browser preview loads CanvasKit from dev/public, which Expo serves at the site root.
const { cpSync } = require('node:fs');
const path = require('node:path');

const sourceDirectory = path.dirname(require.resolve('canvaskit-wasm/bin/full/canvaskit.js'));
cpSync(sourceDirectory, path.join(__dirname, '../public/canvaskit'), { recursive: true });
