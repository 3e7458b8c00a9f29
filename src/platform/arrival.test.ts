import { arrivalOfText, arrivalOfUrl } from '@/platform/arrival';

const LINK = 'handydictionary://lookup/';

test.each([
    [`${LINK}give%20up`, 'give up'],
    [`${LINK}%E6%94%BE%E5%BC%83`, '放弃'],
    [`${LINK}放弃`, '放弃'],
    ['HandyDictionary://LOOKUP/Run', 'Run'],
    [`${LINK}C++`, 'C++'],
    [`${LINK}C#`, 'C#'],
    [`${LINK}and/or?`, 'and/or?'],
    [`${LINK}100%`, '100%'],
    [`${LINK}%2541`, '%41'],
    [`${LINK}a%20b%E6%94`, 'a b%E6%94'],
    [`${LINK}%0A%20one%00%E2%80%AEtwo%0D%0A`, 'one two'],
    [LINK, ''],
    ['handydictionary://lookup', ''],
])('%s searches for %j', (url, query) => {
    expect(arrivalOfUrl(url, 'content')).toEqual({ kind: 'search', query });
});

test.each([
    '',
    'handydictionary://',
    'handydictionary://lookups/run',
    'handydictionary://import/content://files/words.csv',
    'handydictionary://expo-sharing',
    'https://example.com/words.csv',
    'file:///data/data/app.handydictionary/files/app.db',
])('%j asks for nothing', (url) => {
    expect(arrivalOfUrl(url, 'content')).toBeNull();
});

test.each([
    ['content://com.tencent.mm.external.fileprovider/attachment/%E8%AF%8D%E8%A1%A8.csv', '词表.csv'],
    ['content://com.android.externalstorage.documents/document/primary%3ADownload%2Fstardict.db', 'stardict.db'],
    ['content://files/words.zip?token=a.b', 'words.zip'],
    ['content://media/external/downloads/1024', ''],
])('%s names its file %j', (uri, name) => {
    expect(arrivalOfUrl(uri, 'content')).toEqual({ kind: 'file', file: { uri, name } });
});

test.each([
    [' give\nup ', 'give up'],
    ['"abandon"\n https://example.com/page#:~:text=abandon', 'abandon'],
    ['100%25', '100%25'],
    [`${LINK}run`, `${LINK}run`],
])('the shared text %j searches for %j', (text, query) => {
    expect(arrivalOfText(text)).toEqual({ kind: 'search', query });
});

test('overlong text is cut between characters', () => {
    const text = `a${'𠮷'.repeat(100_000)}`;
    const cut = `a${'𠮷'.repeat(199)}`;
    expect(arrivalOfText(text).query).toBe(cut);
    expect(arrivalOfUrl(LINK + encodeURIComponent(text), 'file').query).toBe(cut);
});
