import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Figure from '@/components/ui/Figure';
import Message from '@/components/ui/Message';
import RowGroup from '@/components/ui/RowGroup';
import { skippedCount, type ImportSummary } from '@/models/import';

// A finished import: the entries that came in, and the rows that were skipped and why.

/** The sections of the progress screen once the import has succeeded. */
export default function ImportSummaryPanel({ name, summary }: { name: string; summary: ImportSummary }): ReactNode {
    const { t } = useTranslation();
    const { format, entries, skipped } = summary;
    return (
        <>
            <Message icon="check" tone="brand" title={t('job.imported')} help={name} />
            <RowGroup>
                <Figure label={t('job.entries')} value={t('job.number', { value: entries })} />
                <Figure label={t('job.skipped')} value={t('job.number', { value: skippedCount(summary) })} />
                {skipped.map(({ reason, count, first }) => (
                    <Figure
                        key={reason}
                        label={t(`importing.skip.${reason}`)}
                        detail={t(format === 'csv' ? 'importing.firstLine' : 'importing.firstRow', { first })}
                        value={t('job.number', { value: count })}
                    />
                ))}
            </RowGroup>
        </>
    );
}
