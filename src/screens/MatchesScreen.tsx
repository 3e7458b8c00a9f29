import type { ReactNode } from 'react';

import Matches from '@/components/search/Matches';
import Page from '@/components/ui/Page';
import { useOtherDictionaries } from '@/hooks/use-other-dictionaries';
import type { ScreenProps } from '@/screens/routes';
import { useAnswerScreen, type AnswerScreen } from '@/screens/use-answer-screen';

// Where a tapped word leads when it has no entry of its own, so that Back returns to where it was tapped.

/** The page for an answer that is not an entry. */
export function MatchesPage({
    dictionaryId,
    answer,
    pick,
    openDictionaries,
}: AnswerScreen & { dictionaryId: string }): ReactNode {
    const others = useOtherDictionaries(dictionaryId, answer);
    return answer && answer.kind !== 'exact' ? (
        <Page>
            <Matches
                answer={answer}
                others={others}
                onAccept={(text, from = dictionaryId) => pick({ dictionaryId: from, text, origin: 'offered' })}
                onOpen={(text) => pick({ dictionaryId, text, origin: 'linked' })}
                onOpenDictionaries={openDictionaries}
            />
        </Page>
    ) : null;
}

/** The screen of similar words. */
export default function MatchesScreen({ route }: ScreenProps<'Matches'>): ReactNode {
    const { query, dictionaryId } = route.params;
    return <MatchesPage dictionaryId={dictionaryId} {...useAnswerScreen(dictionaryId, query)} />;
}
