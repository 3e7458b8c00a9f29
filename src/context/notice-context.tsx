import { createContext, use, useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useRequired } from '@/context/required-context';
import type { en } from '@/i18n/en/messages';

// Short messages that pass by themselves, such as a save that failed.

export type NoticeName = keyof typeof en.notice;

/** An object, so that the same message twice is shown twice. */
type Notice = { name: NoticeName };

const SHOWN_MS = 5000;

const NoticeContext = createContext<Notice | null>(null);
const NotifyContext = createContext<((name: NoticeName) => void) | null>(null);

/** Holds the latest notice for a few seconds. */
export function NoticeProvider({ children }: PropsWithChildren): ReactNode {
    const [notice, setNotice] = useState<Notice | null>(null);
    const notify = useCallback((name: NoticeName) => setNotice({ name }), []);

    useEffect(() => {
        if (!notice) {
            return;
        }
        const timer = setTimeout(() => setNotice(null), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [notice]);

    return (
        <NotifyContext value={notify}>
            <NoticeContext value={notice}>{children}</NoticeContext>
        </NotifyContext>
    );
}

/** The notice to show now. */
export function useNotice(): NoticeName | null {
    return use(NoticeContext)?.name ?? null;
}

/** The function that shows a notice. */
export function useNotify(): (name: NoticeName) => void {
    return useRequired(NotifyContext);
}
