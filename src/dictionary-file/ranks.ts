// How common an entry is, as SQL on a `stardict` row named `entry`. The derived tables store these values.

/** A word ranked past this, with no tag or star, is rare. */
export const RARE_RANK = 20_000;

/** An exam word counts as this many times more frequent than its corpus rank says. */
const EXAM_BOOST = { cet: 4, other: 2 };

/** Rows without a translation are mostly crude slang: they come last in lists and are never guessed. */
export const TRANSLATED = `coalesce(entry.translation, '') <> ''`;

/** Whether the row has a tag, a star or the Oxford mark. */
export const MARKED = `(entry.tag <> '' OR entry.collins > 0 OR entry.oxford > 0)`;

/** The better of the row's two corpus ranks, or NULL. */
export const CORPUS_RANK = `CASE
    WHEN entry.frq > 0 AND entry.bnc > 0 THEN min(entry.frq, entry.bnc)
    WHEN entry.frq > 0 THEN entry.frq WHEN entry.bnc > 0 THEN entry.bnc END`;

/** How frequent the word is, lowest first, with exam words favoured. NULL without a rank, tag or star. */
export const RANK = `coalesce(${CORPUS_RANK},
        CASE WHEN entry.collins > 1 THEN ${RARE_RANK} / entry.collins / entry.collins WHEN ${MARKED} THEN ${RARE_RANK} END
    ) / CASE WHEN instr(entry.tag, 'cet') THEN ${EXAM_BOOST.cet}.0 WHEN entry.tag <> '' THEN ${EXAM_BOOST.other}.0 ELSE 1.0 END`;

/** Whether the row has a corpus rank, a tag, a star or the Oxford mark. */
export const RANKED = `(entry.frq > 0 OR entry.bnc > 0 OR ${MARKED})`;
