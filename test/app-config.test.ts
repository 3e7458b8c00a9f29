import appConfig from '../app.config';

const original = process.env;
afterEach(() => (process.env = original));

function configWith(variables) {
    process.env = variables;
    return appConfig();
}

test('a plain build is production, with no AI endpoint and no support address', () => {
    expect(configWith({})).toMatchObject({ name: 'Handy Dictionary', extra: { aiEndpoint: '', supportEmail: '' } });
});

test('the three variants install side by side', () => {
    const ids = ['development', 'preview', 'production'].map(
        (BUILD_VARIANT) => configWith({ BUILD_VARIANT }).android.package,
    );
    expect(new Set(ids).size).toBe(3);
    expect(() => configWith({ BUILD_VARIANT: 'staging' })).toThrow('BUILD_VARIANT');
});

test('only a development build takes an endpoint that is not HTTPS', () => {
    const local = { AI_ENDPOINT: 'http://localhost:11434/v1/chat/completions', AI_MODEL: 'qwen' };
    expect(configWith({ ...local, BUILD_VARIANT: 'development' }).extra.aiEndpoint).toBe(local.AI_ENDPOINT);
    expect(() => configWith(local)).toThrow('HTTPS');
    expect(() => configWith({ ...local, BUILD_VARIANT: 'preview' })).toThrow('HTTPS');
    expect(() => configWith({ ...local, AI_ENDPOINT: 'notes.example' })).toThrow('HTTPS');
});

test('an endpoint needs a model, and holds no secret', () => {
    expect(configWith({ AI_ENDPOINT: 'https://notes.example/v1', AI_MODEL: 'qwen' }).extra.aiModel).toBe('qwen');
    expect(() => configWith({ AI_ENDPOINT: 'https://notes.example/v1' })).toThrow('AI_MODEL');
    expect(() => configWith({ AI_ENDPOINT: 'https://me:key@notes.example/v1', AI_MODEL: 'qwen' })).toThrow('password');
});

test("the full dictionary's address is ECDICT's own file, unless the build names another", () => {
    expect(configWith({}).extra.dictionaryUrl).toMatch(/^https:\/\/raw\.githubusercontent\.com\/.*\/ecdict\.csv$/);
    const mirror = 'https://files.example/ecdict.zip';
    expect(configWith({ DICTIONARY_URL: mirror }).extra.dictionaryUrl).toBe(mirror);
    for (const DICTIONARY_URL of ['http://files.example/a.csv', 'files.example', 'https://me:key@files.example']) {
        expect(() => configWith({ DICTIONARY_URL })).toThrow('DICTIONARY_URL');
    }
});
