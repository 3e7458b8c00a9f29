import type { ReactNode } from 'react';

import Icon from '@/components/ui/Icon';

// The mark of a radio row; the row carries the role and the state.

/** A radio mark. */
export default function Radio({ checked }: { checked: boolean }): ReactNode {
    return checked ? <Icon name="radio-button-checked" tone="brand" /> : <Icon name="radio-button-unchecked" />;
}
