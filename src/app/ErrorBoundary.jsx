import {Component} from 'react';
import CrashScreen from './CrashScreen';

/** Sits below the session, so that the outbox keeps sending while a screen has crashed. */
export default class ErrorBoundary extends Component {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({hasCrashed: false})} />
    ) : (
      this.props.children
    );
  }
}
