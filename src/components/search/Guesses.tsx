import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import TitledWords, { unlisted } from '@/components/ui/TitledWords';
import type { Glossed } from '@/models/glossed';

// "Did you mean": words that the user may have meant, with their meanings.

type Props = PropsWithChildren<{
    guesses: Glossed[];
    /** The words that the children list, which are not offered again. */
    listed?: { word: string }[];
    limit?: number;
    onPick(word: string): void;
}>;

/** The guesses, likeliest first. They go above the children, unless those already have the likeliest. */
export default function Guesses({ guesses, listed = [], limit, onPick, children }: Props): ReactNode {
    const { t } = useTranslation();
    const rows = unlisted(guesses, listed).slice(0, limit);
    const section = <TitledWords title={t('result.guesses')} rows={rows} rowTestID="guess-row" onOpen={onPick} />;
    const leads = rows[0] === guesses[0];
    return (
        <>
            {leads ? section : null}
            {children}
            {leads ? null : section}
        </>
    );
}
