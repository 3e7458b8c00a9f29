import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import ChoiceGroup, { type Choice } from '@/components/dictionaries/ChoiceGroup';
import FirstRowStepper from '@/components/dictionaries/FirstRowStepper';
import PreviewRows from '@/components/dictionaries/PreviewRows';
import Button from '@/components/ui/Button';
import RowGroup from '@/components/ui/RowGroup';
import TitledBlock from '@/components/ui/TitledBlock';
import { excerptOf } from '@/i18n/dictionary-text';
import type { ListPreview } from '@/models/dictionary-store';
import { CSV_ENCODINGS, type CsvChoices, type CsvColumns, type CsvEncoding } from '@/models/import';

// A list that could not be imported as it is: its first rows, and the choices that would let it in.

/** Enough to recognise a column by. */
const EXAMPLE_CHARACTERS = 8;

const ENCODINGS = CSV_ENCODINGS.map((value) => ({ value, label: value.toUpperCase() }));

type Props = {
    preview: ListPreview;
    onEncoding(encoding: CsvEncoding): void;
    onConfirm(choices: CsvChoices): void;
    onLeave(): void;
};

function Warning({ text }: { text: string }): ReactNode {
    return (
        <Text role="alert" className="px-1 text-caption text-danger">
            {text}
        </Text>
    );
}

/** Gives a role to a column. If the other role has that column, the two swap. */
function withColumn(columns: CsvColumns, role: 'word' | 'translation', column: number): CsvColumns {
    const other = role === 'word' ? 'translation' : 'word';
    return { ...columns, [role]: column, [other]: columns[other] === column ? columns[role] : columns[other] };
}

/** The sections of the Import screen while a file waits for the user's choices. */
export default function PreviewPanel({ preview, onEncoding, onConfirm, onLeave }: Props): ReactNode {
    const { t } = useTranslation();
    const { encoding, rows, decodes } = preview;
    // Another encoding gives other rows, so changes hold only for the preview that they were made in.
    const [changed, setChanged] = useState<{ preview: ListPreview; columns: CsvColumns } | null>(null);
    const columns = changed?.preview === preview ? changed.columns : preview.columns;
    const change = (next: CsvColumns): void => setChanged({ preview, columns: next });

    const columnChoices = rows[0].map((_, index): Choice<number> => {
        const filled = rows.slice(columns.fromRow - 1).find((cells) => cells[index].trim() !== '');
        const example = filled ? excerptOf(filled[index], EXAMPLE_CHARACTERS) : t('job.preview.empty');
        const column = index + 1;
        return {
            value: column,
            label: `${column} · ${example}`,
            spokenLabel: t('job.preview.column', { column, example }),
        };
    });
    const hasTwoColumns = rows.some((cells) => cells.slice(1).some((cell) => cell.trim() !== ''));

    return (
        <>
            <View className="gap-2">
                <ChoiceGroup
                    title={t('job.preview.encoding')}
                    choices={ENCODINGS}
                    chosen={encoding}
                    onChoose={(next) => next === encoding || onEncoding(next)}
                />
                {decodes ? null : <Warning text={t('job.preview.wrongEncoding')} />}
            </View>
            <TitledBlock title={t('job.preview.rows')}>
                <RowGroup>
                    <PreviewRows rows={rows} columns={columns} />
                    <FirstRowStepper
                        row={columns.fromRow}
                        lastRow={rows.length}
                        onChange={(fromRow) => change({ ...columns, fromRow })}
                    />
                </RowGroup>
                {decodes && !hasTwoColumns ? <Warning text={t('job.preview.oneColumn')} /> : null}
            </TitledBlock>
            {decodes && hasTwoColumns
                ? (['word', 'translation'] as const).map((role) => (
                      <ChoiceGroup
                          key={role}
                          title={t(`job.preview.${role}`)}
                          choices={columnChoices}
                          chosen={columns[role]}
                          onChoose={(column) => change(withColumn(columns, role, column))}
                      />
                  ))
                : null}
            <View className="gap-2.5">
                <Button
                    variant="filled"
                    label={t('job.preview.confirm')}
                    disabled={!decodes || !hasTwoColumns}
                    onPress={() => onConfirm({ encoding, columns })}
                />
                <Button label={t('job.leave')} onPress={onLeave} />
            </View>
        </>
    );
}
