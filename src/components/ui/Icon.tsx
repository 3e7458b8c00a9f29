import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';

import { usePalette, type Palette } from '@/styles/palette';

// A decorative icon: whatever holds it carries the label.

export type IconName = keyof typeof MaterialIcons.glyphMap;

type Props = { name: IconName; size?: number; tone?: keyof Palette };

/** An icon in one of the palette's colours. */
export default function Icon({ name, size = 22, tone = 'inkQuiet' }: Props): ReactNode {
    return <MaterialIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
