import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findMatches, type Match } from '@/lookup/matches';
import { correctHeadword, isDoubtful } from '@/lookup/spelling/doubtful-headwords';
import { findHitCandidates, type HitCandidates } from '@/lookup/spelling/hit-candidates';
import { findMissCandidates } from '@/lookup/spelling/miss-candidates';
import { type Candidate, rankCorrections } from '@/lookup/spelling/rank-corrections';
import { type Weights, WEIGHTS } from '@/lookup/spelling/weights';
import type { SqlDatabase } from '@/models/sql';

import {
    COMMON_MISSPELLINGS,
    correctlySpelt,
    isHeldOut,
    LEARNER_MISSPELLINGS,
    type Misspelling,
    parseMisspellings,
    RUNNING_TEXT,
    wordsIn,
} from '../bench/misspellings';
import { openSqlite } from '../node/sqlite';

// Fits src/lookup/spelling/weights.ts to the halves of the lists that the benchmark does not judge, and prints it.
// Usage: npm run fit:spelling -- DICTIONARY.db FOLDER, where FOLDER is what BENCH_DATA names.

/** Each weight in turn moves by each of these for as long as that helps. */
const STEPS = [8, 4, 4, 2, 2];
/** Costs are in tenths of a natural logarithm. */
const COST_PER_NAT = 10;
/** The chance granted to any answer, so that one hopeless line of a list can't pull the weights. */
const NOISE = 0.005;
/** How many corrected misspellings one needless correction outweighs: of a word in running text, and of a rare one. */
const FALSE_ALARM = { runningText: 1, rareWord: 0.05 };
const SHORTLIST = 12;
/** One in this many of the dictionary's rare words is used. */
const RARE_WORD_STRIDE = 10;

type Miss = Misspelling & { candidates: Candidate[] };
/** `right` is empty for a correct word, and then a correction loses `falseAlarm`. */
type Hit = { hit: Match; found: HitCandidates; right: string[]; falseAlarm: number };

async function doubtfulHit(db: SqlDatabase, word: string, right: string[], falseAlarm = 0): Promise<Hit[]> {
    const { exact, sameKey } = await findMatches(db, word.toLowerCase(), word.toLowerCase());
    const [hit] = exact;
    const others = sameKey.map((row) => row.word);
    return hit && isDoubtful(hit, word)
        ? [{ hit, found: await findHitCandidates(db, hit.sw, others), right, falseAlarm }]
        : [];
}

/** The cheapest candidates under today's weights, without the misspelling itself. The rest would only cost time. */
function shortlist(wrong: string, candidates: Candidate[]): Candidate[] {
    return candidates
        .filter(({ row: [word] }) => word.toLowerCase() !== wrong)
        .flatMap((candidate) => rankCorrections(wrong, [candidate]).map(({ cost }) => ({ candidate, cost })))
        .sort((a, b) => a.cost - b.cost)
        .slice(0, SHORTLIST)
        .map(({ candidate }) => candidate);
}

/** The logarithm of the chance that the costs give to the right answers. */
function likelihood(misses: Miss[], weights: Weights): number {
    return misses.reduce((sum, { wrong, right, candidates }) => {
        const corrections = rankCorrections(wrong, candidates, weights);
        const odds = (among: typeof corrections): number =>
            among.reduce((total, { cost }) => total + Math.exp(-cost / COST_PER_NAT), 0);
        const correct = corrections.filter(({ word }) => right.includes(word.toLowerCase()));
        return sum + Math.log(NOISE + (odds(correct) / odds(corrections) || 0));
    }, 0);
}

/** Misspelt headwords that get their correction, less the correct ones that get any. */
function gain(hits: Hit[], weights: Weights): number {
    return hits.reduce((sum, { hit, found, right, falseAlarm }) => {
        const words = correctHeadword(hit, found, weights);
        return (
            sum + Number(words.some((word) => right.includes(word.toLowerCase()))) - (words.length > 0 ? falseAlarm : 0)
        );
    }, 0);
}

/** Coordinate ascent on some of the tables. */
function fit(start: Weights, tables: (keyof Weights)[], scoreOf: (weights: Weights) => number): Weights {
    let [best, bestScore] = [start, scoreOf(start)];
    const names = tables.flatMap((table) => Object.keys(start[table]).map((name) => [table, name] as const));
    for (const step of STEPS) {
        for (const [table, name] of names) {
            for (const change of [step, -step]) {
                for (let improved = true; improved;) {
                    const value = (best[table] as Record<string, number>)[name] + change;
                    const trial = { ...best, [table]: { ...best[table], [name]: value } };
                    // The search for the cheapest edits stops early, which needs their costs to be positive.
                    const score = table === 'edits' && value <= 0 ? -Infinity : scoreOf(trial);
                    improved = score > bestScore;
                    [best, bestScore] = improved ? [trial, score] : [best, bestScore];
                }
            }
        }
    }
    return best;
}

async function main([path, folder]: string[]): Promise<void> {
    const db = openSqlite(path, { readonly: true });
    const linesOf = (file: string): string[] => readFileSync(join(folder, file), 'utf8').trim().split(/\r?\n/);
    const misspellings = parseMisspellings([COMMON_MISSPELLINGS, LEARNER_MISSPELLINGS].flatMap(linesOf)).filter(
        ({ wrong, right }) => /^[a-z]{2,}$/.test(wrong) && !isHeldOut(right[0]),
    );
    const misses: Miss[] = [];
    const hits: Hit[] = [];
    for (const { wrong, right } of misspellings) {
        const { candidates } = await findMissCandidates(db, wrong, []);
        misses.push({ wrong, right, candidates: shortlist(wrong, candidates) });
        hits.push(...(await doubtfulHit(db, wrong, right)));
    }
    const rare = await db.all<{ word: string }>(
        `SELECT word FROM stardict WHERE word NOT GLOB '*[^a-z]*' AND rowid % ${RARE_WORD_STRIDE} = 0`,
    );
    const correct = [
        ...wordsIn(linesOf(RUNNING_TEXT)).map((word) => ({ word, falseAlarm: FALSE_ALARM.runningText })),
        ...correctlySpelt(rare.map(({ word }) => word)).map((word) => ({ word, falseAlarm: FALSE_ALARM.rareWord })),
    ];
    for (const { word, falseAlarm } of correct.filter((one) => !isHeldOut(one.word.toLowerCase()))) {
        hits.push(...(await doubtfulHit(db, word, [], falseAlarm)));
    }
    const ranking = fit(WEIGHTS, ['edits', 'words'], (weights) => likelihood(misses, weights));
    console.log(
        JSON.stringify(
            fit(ranking, ['headword'], (weights) => gain(hits, weights)),
            null,
            4,
        ),
    );
}

void main(process.argv.slice(2));
