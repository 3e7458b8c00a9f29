import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Figure from '@/components/ui/Figure';
import RowGroup from '@/components/ui/RowGroup';
import { ignoredColumnsOf, skippedRowsOf } from '@/i18n/dictionary-text';
import { skippedCount, type ImportSummary } from '@/models/import';

// What an import took in and what it left out, shown when it ends and later on its dictionary's card.

/** The summary's rows. Those with nothing to say are left out. */
export default function ImportFigures({ summary }: { summary: ImportSummary }): ReactNode {
    const { t } = useTranslation();
    const { entries, untranslated, merged, skipped, ignoredColumns, zipMember } = summary;
    const number = (value: number): string => t('job.number', { value });
    return (
        <RowGroup>
            {zipMember === null ? null : <Figure label={t('importing.zipMember')} value={zipMember} />}
            <Figure label={t('job.entries')} value={number(entries)} />
            {untranslated > 0 ? <Figure label={t('importing.untranslated')} value={number(untranslated)} /> : null}
            {merged > 0 ? <Figure label={t('importing.merged')} value={number(merged)} /> : null}
            <Figure label={t('job.skipped')} value={number(skippedCount(summary))} />
            {skipped.map((rows) => (
                <Figure
                    key={rows.reason}
                    label={t(`importing.skip.${rows.reason}`)}
                    detail={skippedRowsOf(rows, t)}
                    value={number(rows.count)}
                />
            ))}
            {ignoredColumns.length > 0 ? (
                <Figure label={t('importing.ignoredColumns')} value={ignoredColumnsOf(ignoredColumns, t)} />
            ) : null}
        </RowGroup>
    );
}
