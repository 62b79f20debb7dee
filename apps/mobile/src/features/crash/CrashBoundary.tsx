import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

interface CrashBoundaryProps extends PropsWithChildren {
  onCrash(error: unknown): void;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  override render(): ReactNode {
    if (this.state.hasCrashed) return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
    return this.props.children;
  }
}
