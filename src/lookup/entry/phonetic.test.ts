import { toIpa } from '@/lookup/entry/phonetic';

// U+04D9 and U+0454 are the Cyrillic letters that ECDICT writes for ə and ɛ.
test.each([
    ['stand-in letters', "h\u04d9'l\u04d9u; k\u0454\u04d9; k\u03b5\u04d9; ^ud", 'həˈləu; kɛə; kɛə; ɡud'],
    ['backslashes', 'b\\:d; b\\\\ : d', 'bɜːd; bɜːd'],
    ['slashes', '/kæt/', 'kæt'],
    ['brackets', ' [kæt', 'kæt'],
    ['a dot for secondary stress', ".inf\u04d9'meiʃ\u04d9n", 'ˌinfəˈmeiʃən'],
    ['a comma for secondary stress', "'bæk,kɔ:t", 'ˈbækˌkɔːt'],
    ['the long vowel and the diphthong', "im'pɒ:tənt; bɒi; hɒt", 'imˈpɔːtənt; bɔi; hɒt'],
    ['a dot between pronunciations', 'li:d. led', 'liːd; led'],
    ['commas between pronunciations', "'tɔl,weɪ,'təu-, ,tɔ-,,te-,-wi", 'ˈtɔlˌweɪ; ˈtəu-; ˌtɔ-; ˌte-; -wi'],
    ['a comma before a variant of the start', ",saiz'mɔtik,sais-", 'ˌsaizˈmɔtik; sais-'],
    ['the lost sign for American', "si'teinjəsly; (?@) saim-", 'siˈteinjəsli; saim-'],
    ['j for the vowel of "foot"', "'fjtbɔ:l; kəjl; 'pajə; 'vɔljjm; jes", 'ˈfutbɔːl; kəul; ˈpauə; ˈvɔljum; jes'],
    ['a lost letter', ",paiərə?'klæstik", 'ˌpaiərəuˈklæstik'],
    ['doubled and misplaced marks', "..ri':''ɔ:də(r", 'ˌriːˈɔːdə(r)'],
    ['a space after a stress mark', ", fai' ben", 'ˌfaiˈben'],
    ['nothing in real IPA', 'ˈwɔː.tər; ˈtajm', 'ˈwɔː.tər; ˈtajm'],
])('mends %s', (_, stored, shown) => {
    expect(toIpa('word', stored)).toBe(shown);
});

test('a bare ending shows only for a suffix', () => {
    expect([toIpa('holistically', '\u00a0-kli'), toIpa('-ly', '-li'), toIpa('word', "'")]).toEqual([null, '-li', null]);
});
