import { SEARCHED_CHARACTERS } from '@/dictionary-file/derived/chinese-senses';
import { hasChinese } from '@/dictionary-file/keys';
import { RARE_RANK } from '@/dictionary-file/ranks';
import { namedBases } from '@/lookup/entry/base-forms';
import { chineseSenses } from '@/lookup/entry/senses';
import { isHeadword, MAX_ROWS, toList } from '@/lookup/rows';
import type { Sense } from '@/models/entry-detail';
import type { Glossed } from '@/models/glossed';
import type { SqlDatabase } from '@/models/sql';

// From Chinese to English: SQL shortlists the words whose translation has the term, and their senses rank them.

/** `dict_senses` is in order of rank, so the search for a very common character ends before the rare words. */
const MAX_MATCHES = 800;
const SHORTLIST_ROWS = MAX_ROWS * 3;

/** Core words, whole senses first and then those that are frequent and give the sense early; then phrases. */
const SHORTLIST = `
    SELECT entry.word, substr(entry.translation, 1, ${SEARCHED_CHARACTERS}) AS meaning, hit.rarity
    FROM (
        SELECT * FROM (SELECT word, rarity FROM (
            SELECT word, senses, rarity FROM dict_senses
            WHERE instr(senses, CAST(? AS BLOB)) ORDER BY rowid LIMIT ${MAX_MATCHES})
        ORDER BY NOT (instr(senses, CAST(? AS BLOB)) OR instr(senses, CAST(? AS BLOB))),
            (rarity + 5000) * instr(senses, CAST(? AS BLOB))
        LIMIT ${SHORTLIST_ROWS})
        UNION ALL
        SELECT * FROM (SELECT word, NULL FROM dict_phrases WHERE sense = ? ORDER BY length(word) LIMIT ${MAX_ROWS})
    ) hit CROSS JOIN stardict entry ON ${isHeadword('hit.word')}`;

const NOTES = /\([^()]*\)|（[^（）]*）|\[[^[\]]*\]|<[^<>]*>|〈[^〈〉]*〉|^(?:[a-z]+\.[ &]*)+/g;
const SEPARATORS = /[,;，；、。]/;
/** The endings of adjectives and adverbs, which people add or leave off at will. */
const PARTICLE = /(..)[的地]$/;

/** In natural logarithms of a rank. The first three are out of any rank's reach, so they make tiers. */
const PENALTY = { inNote: 300, partial: 200, listed: 100, extraCharacter: 0.7, particle: 0.5, field: 3, form: 3 };

/** `rarity` is null for an unranked phrase. */
type Hit = { word: string; meaning: string; rarity: number | null };

/** How well the best sense fits the term. A main sense is the first of a part of speech, or the very first. */
function penaltyOf(term: string, stem: string, senses: Sense[], isForm: boolean): number {
    const penalties = senses.flatMap(({ text, field }, line) => {
        const lower = text.toLowerCase().replace(/ /g, '');
        const phrases = lower.includes(stem) ? lower.replace(NOTES, '').split(SEPARATORS) : [];
        return phrases.map((phrase, place) => {
            if (!phrase.includes(stem)) {
                return PENALTY.inNote;
            }
            const depth = Math.log((1 + line) * (1 + place)) + (field ? PENALTY.field : 0);
            if (phrase !== `${stem}的` && phrase.replace(PARTICLE, '$1') !== stem) {
                return depth + PENALTY.partial + PENALTY.extraCharacter * (phrase.length - stem.length);
            }
            const main = place === 0 && (line === 0 || !field) && !isForm;
            return depth + (main ? 0 : PENALTY.listed) + (phrase === term ? 0 : PENALTY.particle);
        });
    });
    return Math.min(PENALTY.inNote, ...penalties) + (isForm ? PENALTY.form : 0);
}

/** A row shows why it is listed: "desert" is there for its verb, not for 沙漠. */
function matchingLines(meaning: string, stem: string): string {
    const lines = meaning.split('\n').filter((line) => line.toLowerCase().includes(stem));
    return lines.join('\n') || meaning;
}

/** Up to 20 English words for a normalised query with Chinese in it. Of a list of terms, the first counts. */
export async function findByChinese(db: SqlDatabase, query: string): Promise<Glossed[]> {
    const terms = query.replace(/ /g, '').split(/[^\p{L}\p{N}·-]+/u);
    const term = terms.find(hasChinese) ?? query;
    const stem = term.replace(PARTICLE, '$1');
    const withParticle = term === stem ? `${stem}的` : term;
    const hits = await db.all<Hit>(SHORTLIST, [stem, `|${stem}|`, `|${withParticle}|`, stem, term]);
    const scored = hits.map(({ word, meaning, rarity }) => {
        const penalty = penaltyOf(term, stem, chineseSenses(meaning), namedBases(meaning).length > 0);
        // A phrase may be obscure, so it never goes ahead of the common words that list the sense.
        const tiered = rarity === null && penalty < PENALTY.listed ? penalty + PENALTY.listed : penalty;
        return { word, meaning: matchingLines(meaning, stem), score: tiered + Math.log((rarity ?? RARE_RANK) + 100) };
    });
    return toList(scored.sort((a, b) => a.score - b.score));
}
