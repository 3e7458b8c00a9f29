// The closed word classes that decide how phrases are indexed. Lookups read a text by the same classes.

export const ARTICLES = ['a', 'an', 'the'];

/** Placeholders first, then the possessives that they stand for. */
export const POSSESSIVES = "one's sb's sth's someone's somebody's my your his her its our their".split(' ');

export const REFLEXIVES = 'oneself myself yourself himself herself itself ourselves yourselves themselves'.split(' ');

/** What dictionaries write for "any object". */
export const OBJECT_PLACEHOLDERS = ['sb', 'sth', 'somebody', 'someone', 'something', 'doing'];

/** The words that vary from one use of a phrase to the next. A phrase key leaves them out. */
export const VARIABLE_WORDS = [...ARTICLES, ...POSSESSIVES, ...REFLEXIVES, ...OBJECT_PLACEHOLDERS];

/** Adverbs that make phrasal verbs, and seldom take a noun of their own. */
export const ADVERB_PARTICLES = 'up down out off away back apart aside together forward ahead'.split(' ');

/** Words that are a particle in "turn it on" and a preposition in "put it on the table". */
export const TWO_WAY_PARTICLES = 'in on over through around round about along across by behind'.split(' ');

export const PREPOSITIONS = `to of for with at from into onto upon against after before under without within between
    among towards toward beyond during near above below as like than until till since despite`.split(/\s+/);
