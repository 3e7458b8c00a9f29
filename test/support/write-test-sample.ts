import { dirname, join } from 'node:path';

import { TEST_SAMPLE } from './test-sample';
import { writeSample } from '../../scripts/sample/write-sample';

const fixture = (name) => join(__dirname, '../fixtures', name);

writeSample({ ecdict: fixture('sample.csv'), cedict: fixture('cedict.json') }, dirname(TEST_SAMPLE));
