import { readInput } from '@/lookup/input';

test('input is cut to 64 whole characters after its spaces are collapsed', () => {
    expect(readInput(`${' '.repeat(100)}hello`)).toBe('hello');
    expect(readInput('a'.repeat(1_000_000))).toBe('a'.repeat(64));
    expect(readInput('𠮷'.repeat(70))).toBe('𠮷'.repeat(64));
    expect(readInput(`${'a'.repeat(63)} b`)).toBe('a'.repeat(63));
});
