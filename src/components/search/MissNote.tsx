import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { linkProps } from '@/components/ui/link-props';

// What is said of a miss that has rows to show: small print after them, with the link to Dictionaries.

type Props = { status: string; advice?: string | null; onOpenDictionaries(): void };

/** One quiet line with its link, and any advice under it. */
export default function MissNote({ status, advice, onOpenDictionaries }: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="-mt-4 px-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <Text role="status" className="min-w-0 shrink text-caption text-ink-quiet">
                    {status}
                </Text>
                <Pressable
                    {...linkProps(onOpenDictionaries)}
                    className="min-h-11 max-w-full justify-center active:opacity-60"
                >
                    <Text className="text-caption font-medium text-brand">{t('result.openDictionaries')}</Text>
                </Pressable>
            </View>
            {advice ? <Text className="-mt-2 text-caption text-ink-quiet">{advice}</Text> : null}
        </View>
    );
}
