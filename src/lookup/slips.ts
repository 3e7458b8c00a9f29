// The strings that one slip of the fingers separates from a given one.

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** The text with one letter dropped, added or replaced, or two neighbours swapped. A few come twice. */
export function slipsOf(text: string, letters = ALPHABET): string[] {
    const slips: string[] = [];
    for (let at = 0; at <= text.length; at++) {
        const head = text.slice(0, at);
        const tail = text.slice(at);
        const rest = text.slice(at + 1);
        for (const letter of letters) {
            if (letter !== tail[0]) {
                slips.push(head + letter + tail);
                if (tail) {
                    slips.push(head + letter + rest);
                }
            }
        }
        if (tail) {
            slips.push(head + rest);
        }
        if (rest && rest[0] !== tail[0]) {
            slips.push(head + rest[0] + tail[0] + rest.slice(1));
        }
    }
    return slips;
}
