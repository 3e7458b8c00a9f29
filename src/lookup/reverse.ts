import type { Glossed, Sense } from '@/models/lookup';
import type { SqlDatabase } from '@/models/sql';

import { hasChinese } from './keys';
import { isHeadword, MAX_ROWS, RARE_RANK, toList } from './rows';
import { chineseSenses } from './senses';

// From Chinese to English: SQL shortlists the words whose translation has the term, and their senses rank them.

const SHORTLIST_ROWS = MAX_ROWS * 3;
const SEARCHED_CHARACTERS = 300;
const SENSE_ENDS = [...' \n\r,;.()[]>，；、。（）'];

/** SQL for `dict_senses.senses`: the translation with a bar around every sense. A blob is quicker to search. */
export const SENSES = `CAST('|' || ${SENSE_ENDS.reduce(
    (text, end) => `replace(${text}, '${end}', '|')`,
    `replace(lower(substr(translation, 1, ${SEARCHED_CHARACTERS})), '\\n', '|')`,
)} || '|' AS BLOB)`;

/** Whole senses first; among them, frequent words and those that give the sense early. */
const SHORTLIST = `
    SELECT entry.word, substr(entry.translation, 1, ${SEARCHED_CHARACTERS}) AS meaning, hit.rank
    FROM (
        SELECT word, coalesce(rank, ${RARE_RANK} + rowid) AS rank FROM dict_senses
        WHERE instr(senses, CAST(? AS BLOB))
        ORDER BY NOT (instr(senses, CAST(? AS BLOB)) OR instr(senses, CAST(? AS BLOB))),
            (coalesce(rank, ${RARE_RANK} + rowid) + 500) * instr(senses, CAST(? AS BLOB))
        LIMIT ${SHORTLIST_ROWS}
    ) hit CROSS JOIN stardict entry ON ${isHeadword('hit.word')}`;

const NOTES = /\([^()]*\)|（[^（）]*）|\[[^[\]]*\]|<[^<>]*>|〈[^〈〉]*〉|^(?:[a-z]+\.[ &]*)+/g;
const SEPARATORS = /[,;，；、。]/;
/** The endings of adjectives and adverbs, which people add or leave off at will. */
const PARTICLE = /(..)[的地]$/;

/** Penalties, in the unit of the natural logarithm of a rank. */
const PENALTY = { partial: 100, extraCharacter: 0.7, particle: 0.5, notMain: 1.5, place: 1, line: 1, field: 3 };

type Hit = { word: string; meaning: string; rank: number };

/** How far down the entry the term comes, and how much of its sense it is. */
function penaltyOf(term: string, stem: string, senses: Sense[]): number {
    let best = 2 * PENALTY.partial;
    senses.forEach(({ text, field }, line) => {
        if (!text.toLowerCase().includes(stem)) {
            return;
        }
        const phrases = text.toLowerCase().replace(NOTES, '').split(SEPARATORS);
        phrases.forEach((spaced, place) => {
            const phrase = spaced.replace(/ /g, '');
            if (!phrase.includes(stem)) {
                return;
            }
            const whole = phrase === `${stem}的` || phrase.replace(PARTICLE, '$1') === stem;
            const partial = PENALTY.partial + PENALTY.extraCharacter * (phrase.length - stem.length);
            const fit = phrase === term ? 0 : whole ? PENALTY.particle : partial;
            const depth = PENALTY.line * Math.log(1 + line) + PENALTY.place * Math.log(1 + place);
            best = Math.min(best, fit + depth + (depth > 0 ? PENALTY.notMain : 0) + (field ? PENALTY.field : 0));
        });
    });
    return best;
}

/** Up to 20 English words for a normalised query with Chinese in it. Of a list of terms, the first counts. */
export async function findByChinese(db: SqlDatabase, query: string): Promise<Glossed[]> {
    const terms = query.replace(/ /g, '').split(/[^\p{L}\p{N}·-]+/u);
    const term = terms.find(hasChinese) ?? query;
    const stem = term.replace(PARTICLE, '$1');
    const hits = await db.all<Hit>(SHORTLIST, [stem, `|${stem}|`, `|${stem}${term.slice(stem.length) || '的'}|`, stem]);
    const scored = hits.map((hit) => ({
        ...hit,
        score: penaltyOf(term, stem, chineseSenses(hit.meaning)) + Math.log(hit.rank + 100),
    }));
    return toList(scored.sort((a, b) => a.score - b.score));
}
