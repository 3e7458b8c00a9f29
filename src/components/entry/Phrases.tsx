import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import MoreRow from '@/components/ui/MoreRow';
import TitledWords from '@/components/ui/TitledWords';
import type { Glossed } from '@/models/glossed';

// A word's phrases: the commonest few, and the rest on request.

const FIRST_PHRASES = 5;

/** The phrases; nothing where there are none. */
export default function Phrases({ rows, onOpen }: { rows: Glossed[]; onOpen(word: string): void }): ReactNode {
    const { t } = useTranslation();
    const [showsAll, setShowsAll] = useState(false);
    // One phrase more takes no more height than the row that would offer it.
    const shown = showsAll || rows.length <= FIRST_PHRASES + 1 ? rows : rows.slice(0, FIRST_PHRASES);
    const hidden = rows.length - shown.length;
    return (
        <TitledWords title={t('entry.phrases')} rows={shown} rowTestID="phrase-row" onOpen={onOpen}>
            {hidden > 0 ? (
                <MoreRow label={t('entry.morePhrases', { hidden })} onPress={() => setShowsAll(true)} />
            ) : null}
        </TitledWords>
    );
}
