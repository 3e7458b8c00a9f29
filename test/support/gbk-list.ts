import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';

// A class list as Chinese Excel saves it: GBK, with a title, Chinese headings and a column of numbers.

const LINES = [
    '第三单元词汇,,,',
    '序号,单词,释义,备注',
    '1,harbour,"n. 港湾, 避风处",重点',
    '2,lantern,n. 灯笼,',
    '3,stroll,vi.闲逛;n.散步,',
    '4,take something for granted,认为某事是理所当然的，因而不加珍惜,',
    '5,lantern,n. 灯笼,',
    '6,,漏了单词,',
    '7,quince,,',
];

export const GBK_LIST = Buffer.from(createMultibyteEncoder('gbk')(LINES.join('\r\n') + '\r\n'));
