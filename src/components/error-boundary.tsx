import {Component, type ReactNode} from 'react';

import CrashNotice from './crash-notice';

interface Props {
  children: ReactNode;
}

interface State {
  crashed: boolean;
}

// React offers error boundaries only as classes.
export default class ErrorBoundary extends Component<Props, State> {
  state: State = {crashed: false};

  static getDerivedStateFromError(): State {
    return {crashed: true};
  }

  render(): ReactNode {
    return this.state.crashed ? (
      <CrashNotice onRetry={() => this.setState({crashed: false})} />
    ) : (
      this.props.children
    );
  }
}
