import { mainPiece, piecesOf, splitSenses, type WrittenSense } from '@/dictionary-file/sense-text';
import type { Ending, Query } from '@/lookup/chinese/queries';
import { linesOf, toSense } from '@/lookup/entry/senses';
import type { PartOfSpeech } from '@/models/entry-detail';

// Finds the sense of a translation that is the query. A sense or a note that only mentions it is no match.

/** `start` is the sense's position in `line`, which has its labels. The places count from 0. */
export type SenseMatch = WrittenSense & {
    line: string;
    linePlace: number;
    place: number;
    part: PartOfSpeech | null;
    isSpecialist: boolean;
    /** The 的 or 地 that the sense has after the query's word. */
    ending: Ending;
};

const ASKED_PARTS: Record<Ending, PartOfSpeech | null> = { '': null, 的: 'adjective', 地: 'adverb' };

/** Whether the sense has the query's ending or, if that asks for one, its part of speech. */
export function fitsEnding(sense: SenseMatch, { ending }: Query): boolean {
    return sense.ending === ending || (ending !== '' && sense.part === ASKED_PARTS[ending]);
}

/** Whether the translation has a line of the part of speech that the query's ending asks for. */
export function hasAskedPart(translation: string, { ending }: Query): boolean {
    return linesOf(translation).some((line) => toSense(line).part === ASKED_PARTS[ending]);
}

/** What follows the word in the text, if the text is that word with or without an ending. */
function endingAfter(word: string, text: string): Ending | null {
    const rest = text.startsWith(word) ? text.slice(word.length) : null;
    return rest === '' || rest === '的' || rest === '地' ? rest : null;
}

function matchesIn(line: string, linePlace: number, wanted: string[]): SenseMatch[] {
    const { part, field, text } = toSense(line);
    const matches: SenseMatch[] = [];
    splitSenses(text).forEach(({ written, start }, place) => {
        const pieces = written.toLowerCase().includes(wanted[0]) ? piecesOf(written) : [];
        // The query may also be the main piece of a sense: 浇水 in 给…浇水.
        const ending = endingAfter(wanted.join(''), pieces.join('')) ?? endingAfter(wanted.join(''), mainPiece(pieces));
        if (ending !== null) {
            const labels = line.length - text.length;
            const isSpecialist = field !== null;
            matches.push({ written, start: labels + start, line, linePlace, place, part, isSpecialist, ending });
        }
    });
    return matches;
}

/** The first sense that is the query; one that fits its ending, if there is any. */
export function findSense(translation: string, query: Query): SenseMatch | null {
    const wanted = piecesOf(query.word);
    const mentions = (text: string): boolean => text.toLowerCase().includes(wanted[0]);
    if (wanted.length === 0 || !mentions(translation)) {
        return null;
    }
    const matches = linesOf(translation).flatMap((line, place) =>
        mentions(line) ? matchesIn(line, place, wanted) : [],
    );
    return (query.ending ? matches.find((match) => fitsEnding(match, query)) : null) ?? matches[0] ?? null;
}
