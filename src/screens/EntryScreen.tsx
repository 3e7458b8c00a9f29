import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import AiNotePanel from '@/components/entry/AiNotePanel';
import Definitions from '@/components/entry/Definitions';
import EntryHead from '@/components/entry/EntryHead';
import FormsTable from '@/components/entry/FormsTable';
import RelatedWords from '@/components/entry/RelatedWords';
import GuessChips from '@/components/search/GuessChips';
import Page from '@/components/ui/Page';
import { usePreferences } from '@/context/preferences-context';
import { useAiNote } from '@/hooks/use-ai-note';
import type { EntryDetail } from '@/models/entry-detail';
import type { ScreenProps } from '@/screens/routes';
import { useAnswerScreen } from '@/screens/use-answer-screen';

// Entry Detail: all that the dictionary has on one headword.

function EntryNote({ entry }: { entry: EntryDetail }): ReactNode {
    const note = useAiNote(entry.word, entry.translation);
    return note && <AiNotePanel note={note} />;
}

/** The Entry Detail screen. */
export default function EntryScreen({ route }: ScreenProps<'Entry'>): ReactNode {
    const { t } = useTranslation();
    const { word, dictionaryId } = route.params;
    const { aiEnabled } = usePreferences();
    const { answer, pick } = useAnswerScreen(dictionaryId, word);
    if (answer?.kind !== 'exact') {
        return null;
    }
    const { entry, guesses } = answer;
    const open = (text: string): void => pick({ dictionaryId, text, origin: 'linked' });

    return (
        <Page>
            <GuessChips
                words={guesses.map(({ word }) => word)}
                onPick={(text) => pick({ dictionaryId, text, origin: 'offered' })}
            />
            <EntryHead entry={entry} />
            <Definitions language="chinese" senses={entry.chinese} />
            <RelatedWords title={t('entry.bases')} rows={entry.bases} onOpen={open} />
            <Definitions language="english" senses={entry.english} />
            {entry.chinese.length + entry.english.length === 0 ? (
                <Text className="px-1 text-body text-ink-quiet">{t('entry.noDefinition')}</Text>
            ) : null}
            <FormsTable forms={entry.forms} onOpen={open} />
            <RelatedWords title={t('entry.spellings')} rows={entry.spellings} onOpen={open} />
            {aiEnabled ? <EntryNote entry={entry} /> : null}
        </Page>
    );
}
