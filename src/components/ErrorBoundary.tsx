import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Translation } from 'react-i18next';

import ErrorPage from '@/components/ErrorPage';

// Catches what no screen expected. Nothing is reported anywhere.

type State = { caught: { error: unknown } | null };

/** Shows a message in place of a screen that failed to draw; its retry starts again from Search. */
export default class ErrorBoundary extends Component<PropsWithChildren, State> {
    state: State = { caught: null };

    static getDerivedStateFromError(error: unknown): State {
        return { caught: { error } };
    }

    render(): ReactNode {
        const { caught } = this.state;
        if (!caught) {
            return this.props.children;
        }
        return (
            <Translation>
                {(t) => (
                    <ErrorPage
                        title={t('app.crashed')}
                        help={t('app.crashedHelp')}
                        error={caught.error}
                        onRetry={() => this.setState({ caught: null })}
                    />
                )}
            </Translation>
        );
    }
}
