import { hasChinese } from '@/dictionary-file/keys';
import { lookUp } from '@/lookup/look-up';
import { findSuggestions } from '@/lookup/suggest';
import type { LookupSources, TypingAnswer } from '@/models/lookup';

// What shows under the search box before anything is submitted.

/** English words for Chinese input; otherwise suggestions, with guesses when they lead to no common word. */
export async function answerWhileTyping(sources: LookupSources, input: string): Promise<TypingAnswer> {
    const { rows, completesCommonWord } = await findSuggestions(sources, input);
    if (completesCommonWord && !hasChinese(input)) {
        return { kind: 'suggestions', rows, guesses: [] };
    }
    const result = await lookUp(sources, input);
    return result.kind === 'chinese' ? result : { kind: 'suggestions', rows, guesses: result.guesses };
}
