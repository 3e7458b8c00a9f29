import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Guesses from '@/components/search/Guesses';
import ActionRow from '@/components/ui/ActionRow';
import GlossedRows from '@/components/ui/GlossedRows';
import RowGroup from '@/components/ui/RowGroup';
import TitledBlock from '@/components/ui/TitledBlock';
import { unlisted } from '@/components/ui/TitledWords';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Glossed } from '@/models/glossed';

// The headwords that start with what has been typed, and guesses where those are few or obscure.

type Props = { rows: Glossed[]; guesses: Glossed[]; onPick(word: string): void; onSearch(): void };

/** More would push the suggestions under the keyboard. */
const GUESSES_BESIDE_SUGGESTIONS = 2;

/** The suggestions. Without any it offers the search, which also asks the other dictionaries. */
export default function Suggestions({ rows, guesses, onPick, onSearch }: Props): ReactNode {
    const { t } = useTranslation();
    const limit = rows.length > 0 ? GUESSES_BESIDE_SUGGESTIONS : undefined;
    const guessCount = unlisted(guesses, rows).slice(0, limit).length;
    useAnnouncement(t('search.suggestions', { count: rows.length + guessCount }));

    const list = <GlossedRows rows={rows} rowTestID="suggestion" onOpen={onPick} />;
    return (
        <Guesses guesses={guesses} listed={rows} limit={limit} onPick={onPick}>
            {rows.length === 0 ? (
                <RowGroup>
                    <ActionRow icon="search" label={t('search.anyway')} onPress={onSearch} />
                </RowGroup>
            ) : guessCount > 0 ? (
                <TitledBlock title={t('search.completions')}>{list}</TitledBlock>
            ) : (
                list
            )}
        </Guesses>
    );
}
