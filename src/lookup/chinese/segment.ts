// Divides Chinese text, which has no spaces, into the words of a dictionary.

/** Longer words are names and sayings, which are only found as the whole input. */
const MAX_WORD_CHARACTERS = 6;

/** The text itself, and every run of characters in it that may be a word. */
export function possibleWords(text: string): string[] {
    const characters = [...text];
    const words = new Set([text]);
    characters.forEach((_, start) => {
        let word = '';
        for (const character of characters.slice(start, start + MAX_WORD_CHARACTERS)) {
            word += character;
            words.add(word);
        }
    });
    return [...words];
}

/**
 * The text as known words and leftover characters. It takes the fewest pieces and then the most even ones:
 * 研究生命 is 研究 and 生命, not 研究生 and 命. It costs nothing extra to leave one of `standAlone` on its own.
 */
export function segment(text: string, known: ReadonlyMap<string, unknown>, standAlone?: ReadonlySet<string>): string[] {
    if (known.has(text)) {
        return [text];
    }
    const characters = [...text];
    // For each length, the cheapest way to divide that many characters.
    const best = [{ cost: 0, pieces: [] as string[] }];
    for (let end = 1; end <= characters.length; end++) {
        let piece = '';
        for (let start = end - 1; start >= Math.max(0, end - MAX_WORD_CHARACTERS); start--) {
            piece = characters[start] + piece;
            const length = end - start;
            const cost = best[start].cost + 1 + (standAlone?.has(piece) ? 0 : 1 / length);
            if (length === 1 || (known.has(piece) && cost < best[end].cost)) {
                best[end] = { cost, pieces: [...best[start].pieces, piece] };
            }
        }
    }
    return best[characters.length].pieces;
}
