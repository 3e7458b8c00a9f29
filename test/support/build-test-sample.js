const { execFileSync } = require('node:child_process');
const path = require('node:path');

// Jest's global set-up: builds the tests' small sample with the code that builds the real one.

module.exports = () => {
    const options = { cwd: path.join(__dirname, '../..'), stdio: 'inherit' };
    execFileSync(process.execPath, ['--require', 'tsx/cjs', 'test/support/write-test-sample.ts'], options);
};
