import type { ComponentProps, ReactNode } from 'react';

import GlossedRows from '@/components/ui/GlossedRows';
import TitledBlock from '@/components/ui/TitledBlock';
import type { Glossed } from '@/models/glossed';

// A list of headwords under a quiet label: guesses, phrases, similar spellings, another dictionary's hits.

type Props = ComponentProps<typeof GlossedRows> & { title: string };

/** The rows whose words are not on the screen already. */
export function unlisted<Listed extends Glossed>(rows: Listed[], listed: { word: string }[]): Listed[] {
    return rows.filter(({ word }) => !listed.some((other) => other.word === word));
}

/** A section of headwords; nothing where there are none. */
export default function TitledWords({ title, ...list }: Props): ReactNode {
    if (list.rows.length === 0) {
        return null;
    }
    return (
        <TitledBlock title={title}>
            <GlossedRows {...list} />
        </TitledBlock>
    );
}
