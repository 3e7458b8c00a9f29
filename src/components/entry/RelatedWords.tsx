import type { ReactNode } from 'react';

import GlossedRows from '@/components/ui/GlossedRows';
import TitledBlock from '@/components/ui/TitledBlock';
import type { Glossed } from '@/models/glossed';

// Other headwords that an entry points to: its base words, or its other spellings.

type Props = { title: string; rows: Glossed[]; onOpen(word: string): void };

/** A section of related headwords; nothing where there are none. */
export default function RelatedWords({ title, rows, onOpen }: Props): ReactNode {
    if (rows.length === 0) {
        return null;
    }
    return (
        <TitledBlock title={title}>
            <GlossedRows rows={rows} onOpen={onOpen} />
        </TitledBlock>
    );
}
