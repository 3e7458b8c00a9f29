// The strings that one edit separates from a given one.

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** The text with one letter dropped, in every way. */
export function dropsOf(text: string): string[] {
    return [...text].map((_, at) => text.slice(0, at) + text.slice(at + 1));
}

/** The text with two neighbours swapped, in every way. */
export function swapsOf(text: string): string[] {
    return [...text.slice(1)].map((letter, at) => text.slice(0, at) + letter + text[at] + text.slice(at + 2));
}

/** The text with one letter dropped, added or replaced, or two neighbours swapped. Never the text itself. */
export function editsOf(text: string, letters = ALPHABET): string[] {
    const edits = [...dropsOf(text), ...swapsOf(text).filter((swap) => swap !== text)];
    for (let at = 0; at <= text.length; at++) {
        const head = text.slice(0, at);
        const tail = text.slice(at);
        const rest = text.slice(at + 1);
        for (const letter of letters) {
            // Adding the letter that follows gives the same string as adding it one place later.
            if (letter !== tail[0]) {
                edits.push(head + letter + tail);
                if (tail) {
                    edits.push(head + letter + rest);
                }
            }
        }
    }
    return edits;
}

/** Whether `other` is among the edits of `text`. */
export function isOneEditFrom(text: string, other: string): boolean {
    let at = 0;
    while (at < text.length && text[at] === other[at]) {
        at++;
    }
    const [left, right] = [text.slice(at), other.slice(at)];
    const swapped = left.length > 1 && left[1] + left[0] + left.slice(2) === right;
    return text !== other && (swapped || left.slice(1) === right || [left, left.slice(1)].includes(right.slice(1)));
}
