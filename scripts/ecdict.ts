import { ecdictCsv } from './sample/ecdict-csv';

// Prints the path of ECDICT's CSV, after fetching and checking it if need be.

try {
    console.log(ecdictCsv());
} catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
}
