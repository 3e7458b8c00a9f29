// A small dictionary with the quirks of the real one, for the lookup tests. The glosses are model-written.

const ranked = (word, frq, translation = 'n. 词', fields = {}) => ({ word, frq, translation, ...fields });
const unranked = (word, translation = 'n. 词', fields = {}) => ({ word, translation, ...fields });

const RANKS = `
    the:1 and:3 to:9 she:30 my:40 want:80 well:100 us:110 help:160 until:220 word:240 result:400 receive:500 table:540
    half:550 drop:570 fire:600 author:800 forward:900 US:900 photograph:1500 software:1700 useful:1900 shell:2400
    mail:2500 asleep:3000 weird:3700 longtime:4000 relieve:4000 accommodate:4100 helmet:4600 cafe:5000 naive:7000
    documentation:7000 wired:9000 usb:15000 nave:19000 usefully:19000`;

const UNRANKED = `
    give up|my-|long time|long-time|state-of-the-art|-gate|null|constructor|we're|were|caf|re|architectures|authors
    results|surreptitiously|look|look forward to|take part in|make up one's mind|push out|untill|teh|Hel|hela|helo
    Welland|cassowary|...|déjà vu|o’clock|ＤＶＤ|two  spaces|very ${'long '.repeat(14)}headword`;

export const LOOKUP_ROWS = [
    ...[...RANKS.matchAll(/(\w+):(\d+)/g)].map(([, word, frq]) => ranked(word, Number(frq))),
    ...UNRANKED.trim()
        .split(/\||\n +/)
        .map((word) => unranked(word)),
    ranked('hello', 2200, 'interj. 喂', { tag: 'zk gk' }),
    ranked('go', 35, 'vi. 去, 走, 放弃', { exchange: 'p:went/d:gone' }),
    unranked('GO', 'abbr. 通令'),
    unranked('went', 'go的过去式', { exchange: '0:go/1:p' }),
    ranked('life', 110, 'n. 生活', { exchange: 's:lives' }),
    ranked('live', 210, 'vi. 住', { exchange: '3:lives' }),
    unranked('lives', 'life的复数', { exchange: '0:life/1:s' }),
    ranked('do', 18, 'v. 做', { exchange: '3:does' }),
    ranked('doe', 12000, 'n. 母鹿'),
    unranked('does', 'v. 做', { exchange: '0:doe/1:s' }),
    ranked('be', 2, 'v. 是'),
    unranked('are', 'be的现在时复数'),
    ranked('take', 60, 'vt. 拿', { exchange: 'p:took' }),
    ranked('make', 45, 'vt. 制造', { exchange: 'p:made' }),
    ranked('abandon', 2100, 'vt. 放弃, 抛弃', { exchange: 'p:abandoned' }),
    unranked('abandoned', 'a. 被抛弃的'),
    ranked('waiver', 900, 'n. 自动放弃'),
    ranked('apple', 2600, 'n. 苹果\n[医] 苹果'),
    ranked('cider', 2000, 'n. 苹果酒'),
    ranked('glad', 2000, 'a. 高兴的'),
    ranked('T-shirt', 5000, 'n. 汗衫, T恤'),
    unranked('饺子', 'dumpling'),
    unranked('helaa', '', { definition: 'n. crude slang' }),
];
