import { FORM_CODES, LEMMA_CODE } from '@/dictionary-file/exchange';
import { stripKey } from '@/dictionary-file/keys';
import type { Pair } from '@/lookup/entry/links';
import type { BaseForm, WordForm } from '@/models/entry-detail';

// The rows of an entry's word-forms table.

/**
 * The forms in the table's order, each once. Many rows name a wrong lemma ("does" names "doe") or one with no
 * entry ("bathing" names "bthe"), so the lemma is checked against `bases`, and left out when there are none.
 */
export function listForms(word: string, pairs: Pair[], bases: BaseForm[]): WordForm[] {
    const isOtherWord = (form: string): boolean => form.toLowerCase() !== word.toLowerCase();
    const inflections = FORM_CODES.filter(([code]) => code !== LEMMA_CODE).flatMap(([code, kind]) =>
        [...new Map(pairs.filter((pair) => pair.code === code).map(({ value, isFound }) => [value, isFound]))].map(
            ([form, isFound]) => ({
                kind,
                word: form,
                isLink: isFound > 0 && isOtherWord(form) && stripKey(form) !== '',
            }),
        ),
    );
    const named = pairs.find(({ code, value }) => code === LEMMA_CODE && isOtherWord(value))?.value.toLowerCase();
    const lemma = bases.find((base) => base.word.toLowerCase() === named && base.placement !== 'footnote') ?? bases[0];
    return named && lemma ? [...inflections, { kind: 'lemma', word: lemma.word, isLink: true }] : inflections;
}
