import { dirname } from 'node:path';

import { SAMPLE_PATH } from './node/lookup-sources';
import { CEDICT_PATH } from './sample/cedict';
import { ecdictCsv } from './sample/ecdict-csv';
import { writeSample } from './sample/write-sample';

// Builds the bundled dictionary, assets/sample.db, from ECDICT and CC-CEDICT, unless it is up to date.

async function main(): Promise<void> {
    await writeSample({ ecdict: ecdictCsv(), cedict: CEDICT_PATH }, dirname(SAMPLE_PATH));
}

main().catch(({ message }: Error) => {
    console.error(message);
    process.exitCode = 1;
});
