import type { ReactNode } from 'react';
import { Platform, Switch } from 'react-native';

import ActionRow from '@/components/ui/ActionRow';
import type { IconName } from '@/components/ui/Icon';
import { usePalette } from '@/styles/palette';

// A row with the platform's switch. The whole row takes a tap; screen readers meet only the switch.

type Props = { label: string; icon: IconName; value: boolean; onChange(value: boolean): void };

/** A row for a `RowGroup` that turns something on or off. */
export default function SwitchRow({ label, icon, value, onChange }: Props): ReactNode {
    const { brandFill, fieldLine, onFill } = usePalette();
    const colours = Platform.select({
        ios: { trackColor: { true: brandFill } },
        default: { trackColor: { true: brandFill, false: fieldLine }, thumbColor: onFill, activeThumbColor: onFill },
    });
    return (
        <ActionRow
            accessible={false}
            tabIndex={-1}
            role={undefined}
            aria-label={undefined}
            label={label}
            icon={icon}
            onPress={() => onChange(!value)}
            // Unlike other components, Switch does not turn `aria-label` into a native label.
            end={<Switch accessibilityLabel={label} value={value} onValueChange={onChange} {...colours} />}
        />
    );
}
