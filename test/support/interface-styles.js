const tailwind = require('@tailwindcss/postcss');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const postcss = require('postcss');
const { compile } = require('react-native-css/compiler');

// Jest's global set-up: compiles global.css for phones, as Metro does, and hands it to the workers.

module.exports = async () => {
    const from = path.join(__dirname, '../../global.css');
    const { css } = await postcss([tailwind({ optimize: true })]).process(readFileSync(from, 'utf8'), { from });
    const compiled = compile(css, {});
    process.env.PHONE_STYLES = JSON.stringify({ sheet: compiled.stylesheet(), warnings: compiled.warnings() });
};
