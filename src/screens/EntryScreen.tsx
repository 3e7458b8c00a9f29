import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import AiNotePanel from '@/components/entry/AiNotePanel';
import BaseForms from '@/components/entry/BaseForms';
import Definitions from '@/components/entry/Definitions';
import EntryHead from '@/components/entry/EntryHead';
import FormsTable from '@/components/entry/FormsTable';
import Phrases from '@/components/entry/Phrases';
import Guesses from '@/components/search/Guesses';
import Page from '@/components/ui/Page';
import TitledWords, { unlisted } from '@/components/ui/TitledWords';
import { usePreferences } from '@/context/preferences-context';
import type { ExactAnswer } from '@/hooks/dictionary-queries';
import { useAiNote } from '@/hooks/use-ai-note';
import { useDictionaries } from '@/hooks/use-dictionaries';
import type { LookupRequest } from '@/hooks/use-lookup';
import { usePhrases } from '@/hooks/use-phrases';
import { nameOf } from '@/i18n/dictionary-text';
import type { EntryDetail } from '@/models/entry-detail';
import { MatchesPage } from '@/screens/MatchesScreen';
import type { ScreenProps } from '@/screens/routes';
import { useAnswerScreen } from '@/screens/use-answer-screen';
import { useTitleOnScroll } from '@/screens/use-title-on-scroll';

// Entry Detail: all that a dictionary has on one headword.

type PageProps = { dictionaryId: string; answer: ExactAnswer; pick(request: LookupRequest): void };

/** More would push the entry's own meaning off a small screen. */
const GUESSES_ABOVE_ENTRY = 3;

function EntryNote({ entry }: { entry: EntryDetail }): ReactNode {
    const note = useAiNote(entry.word, entry.translation);
    return note && <AiNotePanel note={note} />;
}

/** Names the entry's dictionary when it is not the one that searches use. */
function Source({ dictionaryId }: Pick<PageProps, 'dictionaryId'>): ReactNode {
    const { t } = useTranslation();
    const source = useDictionaries(({ dictionaries, answering }) =>
        dictionaries.find(({ id }) => id === dictionaryId && id !== answering.id),
    );
    return source ? (
        <Text className="-mb-4 px-1 text-label font-semibold text-ink-quiet">
            {t('result.inDictionary', { name: nameOf(source, t) })}
        </Text>
    ) : null;
}

type TailProps = { dictionaryId: string; entry: EntryDetail; listed: { word: string }[]; onOpen(word: string): void };

/** The phrases and all that follows them come together, so that the page only ever grows at its end. */
function EntryTail({ dictionaryId, entry, listed, onOpen }: TailProps): ReactNode {
    const { aiEnabled } = usePreferences();
    const phrases = usePhrases(dictionaryId, entry.word);
    return phrases ? (
        <>
            <Phrases rows={unlisted(phrases, listed)} onOpen={onOpen} />
            <BaseForms placement="footnote" bases={entry.bases} onOpen={onOpen} />
            {aiEnabled ? <EntryNote entry={entry} /> : null}
        </>
    ) : null;
}

function EntryPage({ dictionaryId, answer: { entry, guesses }, pick }: PageProps): ReactNode {
    const { t } = useTranslation();
    const { onHeadingEnd, onScroll } = useTitleOnScroll(entry.word);
    const accept = (text: string): void => pick({ dictionaryId, text, origin: 'offered' });
    const open = (text: string): void => pick({ dictionaryId, text, origin: 'linked' });

    // Each word is listed once, at the highest place that it has on the page.
    const corrections = guesses.slice(0, GUESSES_ABOVE_ENTRY);
    const bases = unlisted(entry.bases, corrections);
    const listed = [...corrections, ...bases, ...entry.forms];
    const spellings = unlisted(entry.spellings, listed);

    return (
        <Page testID="entry-page" onScroll={onScroll}>
            <Guesses guesses={corrections} onPick={accept} />
            <Source dictionaryId={dictionaryId} />
            <EntryHead entry={entry} onWordEnd={onHeadingEnd} />
            <BaseForms placement="before" bases={bases} onOpen={open} />
            <Definitions language="chinese" senses={entry.chinese} />
            <BaseForms placement="after" bases={bases} onOpen={open} />
            <Definitions language="english" senses={entry.english} onWord={open} />
            {entry.chinese.length + entry.english.length === 0 ? (
                <Text className="px-1 text-body text-ink-quiet">{t('entry.noDefinition')}</Text>
            ) : null}
            <FormsTable forms={entry.forms} onOpen={open} />
            <TitledWords title={t('entry.spellings')} rows={spellings} onOpen={open} />
            <EntryTail
                dictionaryId={dictionaryId}
                entry={{ ...entry, bases }}
                listed={[...listed, ...spellings]}
                onOpen={open}
            />
        </Page>
    );
}

/** The Entry Detail screen. An address that leads to no entry shows what the lookup found instead. */
export default function EntryScreen({ route }: ScreenProps<'Entry'>): ReactNode {
    const { word, dictionaryId } = route.params;
    const screen = useAnswerScreen(dictionaryId, word);
    return screen.answer?.kind === 'exact' ? (
        <EntryPage dictionaryId={dictionaryId} answer={screen.answer} pick={screen.pick} />
    ) : (
        <MatchesPage dictionaryId={dictionaryId} {...screen} />
    );
}
