import { join } from 'node:path';

/** The small sample that Jest builds from `test/fixtures` before the tests. */
export const TEST_SAMPLE = join(__dirname, '../../build/test-sample/sample.db');
