import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, type ScrollView } from 'react-native';

import DictionaryLabel from '@/components/search/DictionaryLabel';
import Matches from '@/components/search/Matches';
import QueryBox from '@/components/search/QueryBox';
import RecentChips from '@/components/search/RecentChips';
import Suggestions from '@/components/search/Suggestions';
import ActionRow from '@/components/ui/ActionRow';
import KeyboardSpacer from '@/components/ui/KeyboardSpacer';
import Message from '@/components/ui/Message';
import Page from '@/components/ui/Page';
import RowGroup from '@/components/ui/RowGroup';
import { useHistory } from '@/context/history-context';
import { useDictionaries } from '@/hooks/use-dictionaries';
import { useOtherDictionaries } from '@/hooks/use-other-dictionaries';
import { useSearch } from '@/hooks/use-search';
import { useWarmUp } from '@/hooks/use-warm-up';
import { isFullDictionary } from '@/models/dictionary';
import type { ScreenProps } from '@/screens/routes';
import { useShowAnswer } from '@/screens/use-show-answer';

// The home screen: the box, then the suggestions or the result, then the recent searches.

// In a browser any scroll counts as a drag, the list's own shrinking included.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

/** A component of its own, so that an upgrade's progress redraws nothing else. */
function ActiveDictionary({ onPress }: { onPress(): void }): ReactNode {
    const active = useDictionaries((state) => state.active);
    const upgrade = useDictionaries((state) => state.upgrades[state.active.id]);
    return <DictionaryLabel active={active} upgrade={upgrade} onPress={onPress} />;
}

function SearchSession({
    firstQuery,
    onOpenDictionaries,
}: {
    firstQuery: string;
    onOpenDictionaries(): void;
}): ReactNode {
    const { t } = useTranslation();
    const hasFull = useDictionaries((state) => state.dictionaries.some(isFullDictionary));
    const { queries, forget } = useHistory();
    const { preset, text, dictionaryId, shown, isSubmitted, type, submit, repeat, pick } = useSearch(
        firstQuery,
        useShowAnswer(),
    );
    const others = useOtherDictionaries(dictionaryId, isSubmitted && shown?.kind !== 'suggestions' ? shown : null);
    const accept = (word: string, from = dictionaryId): void =>
        pick({ dictionaryId: from, text: word, origin: 'offered' });
    // Chinese results also show while typing. Nothing has been searched for then, so a row is taken up like a suggestion.
    const follow = (word: string): void =>
        pick({ dictionaryId, text: word, origin: isSubmitted ? 'linked' : 'offered' });

    // A new list is read from its top.
    const page = useRef<ScrollView>(null);
    useEffect(() => {
        page.current?.scrollTo({ y: 0, animated: false });
    }, [shown]);

    return (
        <>
            <QueryBox
                key={preset.serial}
                initialText={preset.text}
                autoFocus={preset.serial === 0 && firstQuery === ''}
                hasText={text !== ''}
                onChange={type}
                onSubmit={submit}
            />
            <Page
                ref={page}
                keyboardDismissMode={KEYBOARD_DISMISS_MODE}
                lead={<ActiveDictionary onPress={onOpenDictionaries} />}
            >
                {shown?.kind === 'suggestions' ? (
                    <Suggestions
                        rows={shown.rows}
                        guesses={shown.guesses}
                        onPick={accept}
                        onSearch={() => {
                            Keyboard.dismiss();
                            submit(text);
                        }}
                    />
                ) : null}
                {shown && shown.kind !== 'suggestions' ? (
                    <Matches
                        answer={shown}
                        others={others}
                        onAccept={accept}
                        onOpen={follow}
                        onOpenDictionaries={onOpenDictionaries}
                    />
                ) : null}
                <RecentChips queries={queries} onRepeat={repeat} onRemove={forget} />
                {!shown && queries.length === 0 ? (
                    <Message
                        isSilent
                        icon="translate"
                        tone="brand"
                        title={t('search.welcome')}
                        help={t('search.welcomeHelp')}
                    />
                ) : null}
                {!shown && !hasFull ? (
                    <RowGroup>
                        <ActionRow
                            icon="library-add"
                            label={t('search.getFull')}
                            detail={t('search.getFullHelp')}
                            onPress={onOpenDictionaries}
                        />
                    </RowGroup>
                ) : null}
            </Page>
            <KeyboardSpacer />
        </>
    );
}

/** The Search screen. */
export default function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactNode {
    useWarmUp();
    return (
        <SearchSession
            key={route.params?.startedAt}
            firstQuery={route.params?.query ?? ''}
            onOpenDictionaries={() => navigation.navigate('Dictionaries')}
        />
    );
}
