import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { excerptOf } from '@/i18n/dictionary-text';
import type { CsvColumns } from '@/models/import';

// A list's first rows as they would be imported. Only the two chosen columns show, so that they fit a phone.

const SHOWN_ROWS = 5;

/** How many of the rows that are left out show above the first one. */
const SHOWN_ABOVE = 2;

/** More than a line holds. */
const CELL_CHARACTERS = 60;

/** The rows around the first one to import, each with its number in the file. */
export default function PreviewRows({ rows, columns }: { rows: string[][]; columns: CsvColumns }): ReactNode {
    const { t } = useTranslation();
    const start = Math.max(0, Math.min(columns.fromRow - 1 - SHOWN_ABOVE, rows.length - SHOWN_ROWS));
    return (
        <View className="gap-1.5 p-3.5">
            <View aria-hidden className="flex-row gap-2.5">
                <View className="min-w-5" />
                <Text className="min-w-0 flex-2 text-label text-ink-quiet">{t('job.preview.headings.word')}</Text>
                <Text className="min-w-0 flex-3 text-label text-ink-quiet">
                    {t('job.preview.headings.translation')}
                </Text>
            </View>
            {rows.slice(start, start + SHOWN_ROWS).map((cells, index) => {
                const row = start + index + 1;
                const isLeftOut = row < columns.fromRow;
                const word = excerptOf(cells[columns.word - 1], CELL_CHARACTERS);
                const meaning = excerptOf(cells[columns.translation - 1], CELL_CHARACTERS);
                const look = isLeftOut ? 'text-ink-quiet line-through' : 'text-ink';
                return (
                    <View
                        key={row}
                        accessible
                        testID="preview-row"
                        role="group"
                        aria-label={t(isLeftOut ? 'job.preview.rowLeftOut' : 'job.preview.row', { row, word, meaning })}
                        className="flex-row items-center gap-2.5"
                    >
                        <Text className="min-w-5 text-caption text-ink-quiet">{row}</Text>
                        <Text numberOfLines={1} className={`min-w-0 flex-2 text-body font-semibold ${look}`}>
                            {word}
                        </Text>
                        <Text numberOfLines={1} className={`min-w-0 flex-3 text-body ${look}`}>
                            {meaning}
                        </Text>
                    </View>
                );
            })}
        </View>
    );
}
