import type { Query } from '@/lookup/chinese/queries';

// The English headwords that CC-CEDICT's meanings of a query may name.

/** Where CC-CEDICT gives a word. The places count from 0. */
export type GlossMatch = {
    /** Among the query's meanings, and among all the glosses in those. */
    meaningPlace: number;
    glossPlace: number;
    /** Whether the word is only the main part of the gloss: "uncle" in "paternal uncle", "adult" in "adult person". */
    isPart: boolean;
};

const NOTES = /\([^()]*\)/g;
/** What a headword lacks: "lit.", the "to" of a verb, and closing marks. */
const TRIMMINGS = /^(?:(?:lit|fig)\. )?(?:to )?|[!?. ]+$/g;
/** "Beijing, capital of China". */
const NAME_WITH_DESCRIPTION = /^([A-Z][^,]*),.*/;
const HEADWORD = /^[a-z0-9][a-z0-9'.-]*(?: [a-z0-9'.-]+){0,6}$/;
/** What a headword may or may not have: "be interested", "a lot", "look after sb". */
const OPTIONAL_WORDS = /^(?:be|i'm|an?|the) | (?:sb|sth)$/g;
const MAIN_PART = /^(.+?) (?:person|people)(?: or people)?$|^\S+ (\S+)$/;

/** For each gloss in a meaning, its spellings as a lowercase headword.  */
function headwordsIn(meaning: string): string[][] {
    return meaning
        .replace(NOTES, '')
        .split(';')
        .map((gloss) => gloss.trim().replace(NAME_WITH_DESCRIPTION, '$1').replace(TRIMMINGS, ''))
        .map((gloss) => gloss.replace(/ +/g, ' ').toLowerCase())
        .filter((gloss) => HEADWORD.test(gloss))
        .map((gloss) => [...new Set([gloss, gloss.replace(OPTIONAL_WORDS, '')])]);
}

/** "happy" gives "happily", "gentle" "gently" and "basic" "basically". The dictionary says which of these are words. */
function adverbOf(adjective: string): string {
    return `${adjective
        .replace(/y$/, 'i')
        .replace(/(?<=[^aeiou])le$|(?<=l)l$|(?<=u)e$/, '')
        .replace(/ic$/, 'ical')}ly`;
}

/** The query's first glosses, about `limit` of them, by headword. */
export function glossesOf({ terms, ending }: Query, limit: number): Map<string, GlossMatch> {
    const glosses = new Map<string, GlossMatch>();
    const add = (headword: string, match: GlossMatch): void => {
        if (glosses.get(headword)?.isPart ?? true) {
            glosses.set(headword, match);
        }
    };
    const meanings = terms.flatMap((term) => term.meanings);
    let glossPlace = 0;
    for (let meaningPlace = 0; meaningPlace < meanings.length && glosses.size < limit; meaningPlace++) {
        for (const spellings of headwordsIn(meanings[meaningPlace])) {
            const match = { meaningPlace, glossPlace: glossPlace++, isPart: false };
            const adverbs = ending === '地' ? [adverbOf(spellings[0])] : [];
            [...spellings, ...adverbs].forEach((headword) => add(headword, match));
            const part = meaningPlace === 0 ? MAIN_PART.exec(spellings[0]) : null;
            if (part) {
                add(part[1] ?? part[2], { ...match, isPart: true });
            }
        }
    }
    return glosses;
}
