import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import ChineseCard from '@/components/search/ChineseCard';
import Guesses from '@/components/search/Guesses';
import MissNote from '@/components/search/MissNote';
import Button from '@/components/ui/Button';
import GlossedRows from '@/components/ui/GlossedRows';
import Message from '@/components/ui/Message';
import TitledWords from '@/components/ui/TitledWords';
import type { InexactAnswer } from '@/hooks/dictionary-queries';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { OtherDictionaries } from '@/hooks/use-other-dictionaries';
import { nameOf } from '@/i18n/dictionary-text';

// What a lookup shows when it opens no entry: other dictionaries' hits, guesses, and a list or a message.

type Props<Kind extends InexactAnswer['kind'] = InexactAnswer['kind']> = {
    answer: Extract<InexactAnswer, { kind: Kind }>;
    others: OtherDictionaries;
    /** Takes up a word that was offered: a guess, or a hit in the dictionary that is named. */
    onAccept(word: string, dictionaryId?: string): void;
    /** Opens one of the results. */
    onOpen(word: string): void;
    onOpenDictionaries(): void;
};

function DictionariesLink({ onPress }: { onPress(): void }): ReactNode {
    const { t } = useTranslation();
    return <Button variant="link" label={t('result.openDictionaries')} onPress={onPress} />;
}

function SimilarWords({ answer, others, onAccept, onOpen, onOpenDictionaries }: Props<'similar'>): ReactNode {
    const { t } = useTranslation();
    const { query, rows, guesses } = answer;
    const help = t('result.similarHelp', { query });
    useAnnouncement(`${t('result.similar')}. ${help}`);
    return (
        <>
            <Guesses guesses={guesses} listed={rows} onPick={onAccept}>
                <View className="gap-2">
                    <View role="status" className="px-1">
                        <Text role="heading" aria-level={2} className="text-body font-semibold text-ink">
                            {t('result.similar')}
                        </Text>
                        <Text className="text-caption text-ink-quiet">{help}</Text>
                    </View>
                    <GlossedRows rows={rows} rowTestID="result-row" onOpen={onOpen} />
                </View>
            </Guesses>
            {others.searchedFull ? null : (
                <MissNote status={t('result.fullMayHaveIt')} onOpenDictionaries={onOpenDictionaries} />
            )}
        </>
    );
}

function EnglishWords({ answer: { query, terms, rows, guesses }, onAccept, onOpen }: Props<'chinese'>): ReactNode {
    const { t } = useTranslation();
    useAnnouncement(rows.length > 0 ? t('result.chineseCount', { count: rows.length }) : terms[0].meanings[0]);
    return (
        <Guesses guesses={guesses} listed={rows} onPick={onAccept}>
            <ChineseCard key={query} terms={terms} />
            <TitledWords title={t('result.chinese')} rows={rows} rowTestID="result-row" onOpen={onOpen} />
        </Guesses>
    );
}

function NoMatch({ answer: { query, guesses }, others, onAccept, onOpenDictionaries }: Props<'none'>): ReactNode {
    const { t } = useTranslation();
    const status = t('result.none');
    const advice = others.searchedFull ? null : t('result.fullMayHaveIt');
    const hasRows = guesses.length > 0 || others.hits.length > 0 || others.expectsHits;
    const likeliest = guesses.length > 0 ? `. ${t('result.guesses')}: ${guesses[0].word}` : '';
    // The large message announces itself.
    useAnnouncement(hasRows ? status + likeliest : null);
    if (hasRows) {
        return (
            <Guesses guesses={guesses} onPick={onAccept}>
                <MissNote status={status} advice={advice} onOpenDictionaries={onOpenDictionaries} />
            </Guesses>
        );
    }
    const help = t(others.searchedFull ? 'result.noneHelp' : 'result.noneHelpSmall', { query });
    return (
        <Message icon="search-off" title={status} help={help}>
            <DictionariesLink onPress={onOpenDictionaries} />
        </Message>
    );
}

/** The sections of a page for an answer that is not an entry. */
export default function Matches({ answer, ...props }: Props): ReactNode {
    const { t } = useTranslation();
    if (answer.kind === 'unreadable') {
        return (
            <Message
                icon="error-outline"
                tone="danger"
                title={t('result.unreadable')}
                help={t('result.unreadableHelp')}
            >
                <DictionariesLink onPress={props.onOpenDictionaries} />
            </Message>
        );
    }
    if (answer.kind === 'invalid') {
        return <Message icon="keyboard" title={t('result.invalid')} help={t('result.invalidHelp')} />;
    }
    return (
        <>
            {props.others.hits.map(({ dictionary, rows }) => (
                <TitledWords
                    key={dictionary.id}
                    title={t('result.inDictionary', { name: nameOf(dictionary, t) })}
                    rows={rows}
                    rowTestID="other-dictionary-row"
                    onOpen={(word) => props.onAccept(word, dictionary.id)}
                />
            ))}
            {answer.kind === 'similar' ? <SimilarWords answer={answer} {...props} /> : null}
            {answer.kind === 'chinese' ? <EnglishWords answer={answer} {...props} /> : null}
            {answer.kind === 'none' ? <NoMatch answer={answer} {...props} /> : null}
        </>
    );
}
