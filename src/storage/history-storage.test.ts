import { loadHistory, saveHistory, withQuery } from '@/storage/history-storage';

const NOW = new Date('2026-03-01T08:00:00Z');
const item = (query) => ({ query, lastSearchedAt: '2026-01-01T00:00:00.000Z' });
const queriesOf = (items) => items.map(({ query }) => query);

function storeHolding(text) {
    const items = new Map([['v1/history', text]]);
    return {
        getItem: async (key) => items.get(key) ?? null,
        setItem: async (key, value) => void items.set(key, value),
    };
}

test('a query goes to the top once, with its time, and six are kept', () => {
    const six = [...'abcdef'].map(item);
    expect(queriesOf(withQuery(six, 'g', NOW))).toEqual([...'gabcde']);
    expect(queriesOf(withQuery(six, 'd', NOW))).toEqual([...'dabcef']);
    expect(withQuery(six, 'd', NOW)[0].lastSearchedAt).toBe('2026-03-01T08:00:00.000Z');
});

test('what is saved is loaded', async () => {
    const store = storeHolding(null);
    const items = ['放弃', '"null"', 'constructor'].map(item);
    await saveHistory(store, items);
    expect(await loadHistory(store)).toEqual(items);
});

test.each([null, '', '[{"query":', 'null', '7', '{"length":1}'])('%j loads as no history', async (text) => {
    expect(await loadHistory(storeHolding(text))).toEqual([]);
});

test('the sound items of a spoiled list are kept', async () => {
    const stored = [null, item('run'), 'go', item(''), item(5), { query: 'undated' }, item('run'), item('hello')];
    expect(await loadHistory(storeHolding(JSON.stringify(stored)))).toEqual([item('run'), item('hello')]);
});
