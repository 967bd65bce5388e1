import { Component, type ReactNode } from 'react';
import { Screen } from './Screen';
import { EmptyState } from './States';

/** Keeps a fault in one screen from blanking the whole app. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
    override state = { crashed: false };

    static getDerivedStateFromError = () => ({ crashed: true });

    override render() {
        if (!this.state.crashed) return this.props.children;
        const action = { label: 'Try again', onPress: () => this.setState({ crashed: false }) };
        return (
            <Screen>
                <EmptyState
                    icon="construct-outline"
                    tone="danger"
                    title="This screen could not be shown"
                    action={action}
                />
            </Screen>
        );
    }
}
