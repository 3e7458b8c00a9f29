import type { ReactNode } from 'react';

import Matches from '@/components/search/Matches';
import Page from '@/components/ui/Page';
import type { ScreenProps } from '@/screens/routes';
import { useAnswerScreen } from '@/screens/use-answer-screen';

// Where a tapped word leads when it has no entry of its own, so that Back returns to where it was tapped.

/** The screen of similar words. */
export default function MatchesScreen({ route }: ScreenProps<'Matches'>): ReactNode {
    const { query, dictionaryId } = route.params;
    const { answer, pick, openDictionaries } = useAnswerScreen(dictionaryId, query);
    return answer && answer.kind !== 'exact' ? (
        <Page>
            <Matches
                answer={answer}
                onGuess={(text) => pick({ dictionaryId, text, origin: 'offered' })}
                onOpen={(text) => pick({ dictionaryId, text, origin: 'linked' })}
                onOpenDictionaries={openDictionaries}
            />
        </Page>
    ) : null;
}
