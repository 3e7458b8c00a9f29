import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import GuessChips from '@/components/search/GuessChips';
import Button from '@/components/ui/Button';
import GlossedRows from '@/components/ui/GlossedRows';
import Message from '@/components/ui/Message';
import type { InexactAnswer } from '@/hooks/dictionary-queries';
import { useAnnouncement } from '@/hooks/use-announcement';

// What a lookup shows when it opens no entry: guesses, then a list or a message.

type Props = {
    answer: InexactAnswer;
    onGuess(word: string): void;
    onOpen(word: string): void;
    onOpenDictionaries(): void;
};

type ListProps = Pick<Props, 'onOpen'> & { answer: Extract<InexactAnswer, { rows: unknown }> };

function MatchList({ answer: { kind, query, rows }, onOpen }: ListProps): ReactNode {
    const { t } = useTranslation();
    const title = t(`result.${kind}`);
    const help = t(`result.${kind}Help`, { query });
    useAnnouncement(`${title}. ${help}`);
    return (
        <View className="gap-2.5">
            <View role="status" className="px-1">
                <Text role="heading" aria-level={2} className="text-title font-semibold text-ink">
                    {title}
                </Text>
                <Text className="text-caption text-ink-quiet">{help}</Text>
            </View>
            <GlossedRows rows={rows} rowTestID="result-row" onOpen={onOpen} />
        </View>
    );
}

/** The sections of a page for an answer that is not an entry. */
export default function Matches({ answer, onGuess, onOpen, onOpenDictionaries }: Props): ReactNode {
    const { t } = useTranslation();
    const link = <Button variant="link" label={t('result.openDictionaries')} onPress={onOpenDictionaries} />;

    if (answer.kind === 'unreadable') {
        return (
            <Message
                icon="error-outline"
                tone="danger"
                title={t('result.unreadable')}
                help={t('result.unreadableHelp')}
            >
                {link}
            </Message>
        );
    }
    if (answer.kind === 'invalid') {
        return <Message icon="keyboard" title={t('result.invalid')} help={t('result.invalidHelp')} />;
    }
    return (
        <>
            <GuessChips words={answer.guesses.map(({ word }) => word)} onPick={onGuess} />
            {answer.kind === 'none' ? (
                <Message
                    icon="search-off"
                    title={t('result.none')}
                    help={t('result.noneHelp', { query: answer.query })}
                >
                    {link}
                </Message>
            ) : (
                <MatchList answer={answer} onOpen={onOpen} />
            )}
        </>
    );
}
