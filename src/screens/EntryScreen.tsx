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
import { useLookup } from '@/hooks/use-lookup';
import type { EntryDetail } from '@/models/entry-detail';
import type { ScreenProps } from '@/screens/routes';
import { useShowAnswer } from '@/screens/use-show-answer';

// Entry Detail: all that the dictionary has on one headword.

function EntryNote({ entry }: { entry: EntryDetail }): ReactNode {
    const note = useAiNote(entry.word, entry.translation);
    return note && <AiNotePanel note={note} />;
}

/** The Entry Detail screen. */
export default function EntryScreen({ route }: ScreenProps<'Entry'>): ReactNode {
    const { t } = useTranslation();
    const { entry, guesses } = route.params.answer;
    const { aiEnabled } = usePreferences();
    const { accept, follow } = useLookup();
    const show = useShowAnswer();
    const open = (word: string): Promise<void> => follow(word).then(show);

    return (
        <Page>
            <GuessChips words={guesses.map(({ word }) => word)} onPick={(word) => accept(word).then(show)} />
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
