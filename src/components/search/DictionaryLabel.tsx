import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text } from 'react-native';

import Icon from '@/components/ui/Icon';
import { standInOf, summaryOf } from '@/i18n/dictionary-text';
import type { Dictionary } from '@/models/dictionary';
import type { Upgrade } from '@/models/dictionary-store';

// The line under the search box that names the active dictionary.

type Props = { active: Dictionary; upgrade?: Upgrade; onPress(): void };

/** The active dictionary and its entry count, or why the sample answers in its place. It leads to Dictionaries. */
export default function DictionaryLabel({ active, upgrade, onPress }: Props): ReactNode {
    const { t } = useTranslation();
    const summary = upgrade ? standInOf(active, upgrade, t) : summaryOf(active, t);
    return (
        <Pressable
            role="button"
            aria-label={summary}
            accessibilityHint={t('search.labelHint')}
            onPress={onPress}
            className="min-h-11 flex-row items-center gap-1.5 px-5 py-1 active:opacity-60"
        >
            <Icon name="menu-book" size={16} />
            <Text
                testID="dictionary-label"
                numberOfLines={upgrade ? undefined : 2}
                className="min-w-0 shrink text-caption text-ink-quiet"
            >
                {summary}
            </Text>
            <Icon name="chevron-right" size={18} />
        </Pressable>
    );
}
