import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import type { Glossed } from '@/models/lookup';

import GlossedRows from './GlossedRows';

// The headwords that start with what has been typed.

/** The suggestions, or a line saying that a search may still find something. */
export default function Suggestions({ rows, onPick }: { rows: Glossed[]; onPick(word: string): void }): ReactNode {
    const { t } = useTranslation();
    useAnnouncement(t('search.suggestions', { count: rows.length }));
    if (rows.length === 0) {
        return <Text className="px-1 text-body text-ink-quiet">{t('search.noSuggestions')}</Text>;
    }
    return <GlossedRows rows={rows} rowTestID="suggestion" onOpen={onPick} />;
}
