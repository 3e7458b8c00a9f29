import type { ReactNode } from 'react';

import Matches from '@/components/search/Matches';
import Page from '@/components/ui/Page';
import { useLookup } from '@/hooks/use-lookup';
import type { ScreenProps } from '@/screens/routes';
import { useShowAnswer } from '@/screens/use-show-answer';

// Where a tapped word leads when it has no entry of its own, so that Back returns to where it was tapped.

/** The screen of similar words. */
export default function MatchesScreen({ navigation, route }: ScreenProps<'Matches'>): ReactNode {
    const { accept, follow } = useLookup();
    const show = useShowAnswer();
    return (
        <Page>
            <Matches
                answer={route.params.answer}
                onGuess={(word) => accept(word).then(show)}
                onOpen={(word) => follow(word).then(show)}
                onOpenDictionaries={() => navigation.navigate('Dictionaries')}
            />
        </Page>
    );
}
