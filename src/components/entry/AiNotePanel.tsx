import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import TitledBlock from '@/components/ui/TitledBlock';
import type { AiNoteState } from '@/hooks/use-ai-note';
import { useAnnouncement } from '@/hooks/use-announcement';

// The AI note at the foot of an entry. Its text is plain, and never run as markup.

/** The saved note with "Refresh", or the button that asks for one. */
export default function AiNotePanel({ note }: { note: AiNoteState }): ReactNode {
    const { t } = useTranslation();
    const { text, obstacle, isAsking, failure, wasAnswered, ask } = note;
    const problem = failure && t(`note.failure.${failure}`);
    useAnnouncement(isAsking ? t('note.loading') : (problem ?? (wasAnswered ? t('note.heading') : null)));

    const action = text === null ? 'ask' : 'refresh';
    const controls = (
        <View className="gap-2">
            {problem ? (
                <Text role="alert" className="px-1 text-center text-body text-danger">
                    {problem}
                </Text>
            ) : null}
            <Button
                label={t(`note.${obstacle ?? action}`)}
                icon={obstacle ? 'cloud-off' : text === null ? 'auto-awesome' : 'refresh'}
                disabled={obstacle !== null}
                busy={isAsking}
                onPress={ask}
            />
            {text === null && obstacle === null ? (
                <Text className="px-1 text-center text-caption text-ink-quiet">{t('note.askHelp')}</Text>
            ) : null}
        </View>
    );

    // The controls keep their place in the tree, so that the focus stays on them when a note arrives.
    return (
        <View className="gap-2.5">
            {text === null ? null : (
                <TitledBlock title={t('note.heading')}>
                    <Card>
                        <Text selectable lang="zh-Hans" accessibilityLanguage="zh-Hans" className="text-body text-ink">
                            {text}
                        </Text>
                    </Card>
                </TitledBlock>
            )}
            {controls}
        </View>
    );
}
