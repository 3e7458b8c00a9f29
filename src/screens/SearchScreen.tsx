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
import { useSearch } from '@/hooks/use-search';
import type { ScreenProps } from '@/screens/routes';
import { useShowAnswer } from '@/screens/use-show-answer';

// The home screen: the box, then the suggestions or the result, then the recent searches.

// In a browser any scroll counts as a drag, the list's own shrinking included.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

function SearchSession({
    firstQuery,
    onOpenDictionaries,
}: {
    firstQuery: string;
    onOpenDictionaries(): void;
}): ReactNode {
    const { t } = useTranslation();
    const active = useDictionaries((state) => state.active);
    const hasOnlySample = useDictionaries((state) => state.dictionaries.length === 1);
    const { queries, forget } = useHistory();
    const { preset, text, dictionaryId, shown, isSubmitted, type, submit, repeat, pick } = useSearch(
        firstQuery,
        useShowAnswer(),
    );
    const accept = (word: string): void => pick({ dictionaryId, text: word, origin: 'offered' });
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
                hasText={text !== ''}
                onChange={type}
                onSubmit={submit}
            />
            <Page
                ref={page}
                keyboardDismissMode={KEYBOARD_DISMISS_MODE}
                lead={<DictionaryLabel active={active} onPress={onOpenDictionaries} />}
            >
                {shown?.kind === 'suggestions' ? (
                    <Suggestions
                        rows={shown.rows}
                        onPick={accept}
                        onSearch={() => {
                            Keyboard.dismiss();
                            submit(text);
                        }}
                    />
                ) : null}
                {shown && shown.kind !== 'suggestions' ? (
                    <Matches answer={shown} onGuess={accept} onOpen={follow} onOpenDictionaries={onOpenDictionaries} />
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
                {!shown && hasOnlySample ? (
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
    return (
        <SearchSession
            key={route.params?.startedAt}
            firstQuery={route.params?.query ?? ''}
            onOpenDictionaries={() => navigation.navigate('Dictionaries')}
        />
    );
}
