import { Component } from 'react';

// Long enough that a screen which always throws cannot spin the processor.
const REDRAW_AFTER_MS = 500;

/** Catches a screen that throws, lets `onCrash` put things right, and draws the app anew. */
export class Recovery extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onCrash(error);
    this.timer = setTimeout(() => this.setState({ hasCrashed: false }), REDRAW_AFTER_MS);
  }

  componentWillUnmount() {
    clearTimeout(this.timer);
  }

  render() {
    return this.state.hasCrashed ? null : this.props.children;
  }
}
