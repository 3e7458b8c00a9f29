import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import Database from 'better-sqlite3';

// The contents of files to import.

/** A CSV of "word0" to "word<count − 1>". */
export function numberedCsv(count) {
    return (
        ['word,translation', ...Array.from({ length: count }, (_, at) => `word${at},n. 第${at}个词`)].join('\n') + '\n'
    );
}

/** The bytes of a database made by this SQL. */
export function databaseOf(sql) {
    const db = new Database(':memory:');
    db.unsafeMode();
    db.exec(sql);
    const bytes = db.serialize();
    db.close();
    return bytes;
}

/** The text in GBK, as Chinese Excel saves it. */
export const gbkOf = (text) => Buffer.from(createMultibyteEncoder('gbk')(text));

/** The text in little-endian UTF-16 with a BOM, as Excel saves "Unicode Text". */
export const utf16Of = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');
