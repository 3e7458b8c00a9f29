import { tokenise } from '@/lookup/phrases/tokens';

// ECDICT has many phrases in several notations: "look up", "look sth up", "look sth. up", "look up...".

const POSSESSIVE_PLACEHOLDER = /^(?:sb|sth|someone|somebody)'s$/;

function plainForm(phrase: string): string {
    return tokenise(phrase)
        .filter(({ wordClass }) => wordClass !== 'placeholder')
        .map(({ text }) => text.replace(POSSESSIVE_PLACEHOLDER, "one's"))
        .join(' ');
}

/** A test to filter headwords by, which passes only the first notation of each phrase. */
export function firstNotations(): (phrase: string) => boolean {
    const seen = new Set<string>();
    return (phrase) => {
        const form = plainForm(phrase);
        const isNew = !seen.has(form);
        seen.add(form);
        return isNew;
    };
}
