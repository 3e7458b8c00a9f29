import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import ActionRow from '@/components/ui/ActionRow';
import GlossedRows from '@/components/ui/GlossedRows';
import RowGroup from '@/components/ui/RowGroup';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Glossed } from '@/models/glossed';

// The headwords that start with what has been typed.

type Props = { rows: Glossed[]; onPick(word: string): void; onSearch(): void };

/** The suggestions. Without any it offers the search, which also knows misspellings and Chinese. */
export default function Suggestions({ rows, onPick, onSearch }: Props): ReactNode {
    const { t } = useTranslation();
    useAnnouncement(t('search.suggestions', { count: rows.length }));
    if (rows.length === 0) {
        return (
            <RowGroup>
                <ActionRow
                    icon="search"
                    label={t('search.anyway')}
                    detail={t('search.anywayHelp')}
                    onPress={onSearch}
                />
            </RowGroup>
        );
    }
    return <GlossedRows rows={rows} rowTestID="suggestion" onOpen={onPick} />;
}
