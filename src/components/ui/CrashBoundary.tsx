import { Component, type ReactNode } from 'react';

interface Props {
  onCrash: (error: Error) => void;
  children: ReactNode;
}

/** Renders nothing after a crash; its parent swaps it for the recovery screen. */
export class CrashBoundary extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error) {
    this.props.onCrash(error);
  }

  override render() {
    return this.state.hasCrashed ? null : this.props.children;
  }
}
