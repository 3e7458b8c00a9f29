import type { Candidate, Found } from '@/lookup/chinese/candidates';
import { type Evidence, evidenceOf, WEIGHTS } from '@/lookup/chinese/evidence';
import { isOfferable } from '@/lookup/chinese/offerable';
import type { Query } from '@/lookup/chinese/queries';
import { withoutRepeats } from '@/lookup/chinese/repeats';
import { MAX_ROWS } from '@/lookup/rows';
import { weigh } from '@/lookup/weigh';

// Puts the candidates in order, and leaves out those that should not be offered.

type Scored = { candidate: Candidate; query: Query; evidence: Evidence; tier: number; score: number };

/** A word that only one dictionary gives is noise when it is this far below the best, in log-odds. */
const MAX_SHORTFALL = 7;
/** Enough to fill a list after the repeats have gone. */
const MAX_CONSIDERED = 26;

/** The asked part of speech comes first, and within it the words on which both dictionaries agree. */
function scoreOf(candidate: Candidate, query: Query): Scored {
    const evidence = evidenceOf(candidate, query);
    return {
        candidate,
        query,
        evidence,
        tier: 2 * evidence.askedPart + evidence.agreement,
        score: weigh(evidence, WEIGHTS),
    };
}

/** The candidates of queries that ask for the same thing, as one list of at most 20, best first. */
export function rankCandidates(found: Found[]): Candidate[] {
    const scored = found
        .flatMap(({ query, candidates }) => candidates.map((candidate) => scoreOf(candidate, query)))
        .sort((a, b) => b.tier - a.tier || b.score - a.score)
        .slice(0, MAX_CONSIDERED)
        .filter(({ candidate, query }) => isOfferable(candidate, query));
    // A sense that differs from the query in two ways is another word: 高铁[基]的 is not 高铁.
    const isLikely = ({ evidence, score }: Scored): boolean =>
        evidence.agreement > 0 ||
        (score >= scored[0].score - MAX_SHORTFALL && !(evidence.widerSense && evidence.extraEnding));
    return withoutRepeats(scored.filter(isLikely).map(({ candidate }) => candidate)).slice(0, MAX_ROWS);
}
