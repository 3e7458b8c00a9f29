import { plainText } from '@/ai/plain-text';

test.each([
    ['### 用法\n\n**run** 表示*跑*，常说 `run out`。', '用法\n\nrun 表示跑，常说 run out。'],
    ['**搭配：**run into', '搭配：run into'],
    ['- **run into** 偶遇\n* run out\n\n---\n\n> He runs.', '• run into 偶遇\n• run out\n\nHe runs.'],
    ['1. __He runs.__\n2. 见[词典](https://example.com)', '1. He runs.\n2. 见词典'],
])('%j loses its markup', (note, shown) => {
    expect(plainText(note)).toBe(shown);
});

test.each([
    'happy [ˈhæpi] (形容词)，名词分 [C][U]。\n\n第二段。',
    'look <sb> up，<b>不是</b>标记',
    '~ into sb，~ out of sth',
    'He ____ fast and ____ far.',
    '-ing 形式是 running；well-run 有连字符，a_b_c，2 * 3 * 4，C#。',
])('%j stays as it is', (note) => {
    expect(plainText(note)).toBe(note);
});
