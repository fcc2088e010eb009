import { Component } from 'react';
import { logError } from '../stores/errorLog';
import { Button } from './Button';
import { translate } from './i18n';
import { Screen } from './Screen';
import { Empty } from './States';

/** In place of a blank screen: says that the records are safe, and offers another try. */
export class FaultBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  componentDidCatch(error) {
    logError(error, 'draw');
    this.props.onFault?.();
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen>
        <Empty icon="alert-circle-outline" title={translate('errors.faultTitle')} message={translate('errors.fault')}>
          <Button label={translate('common.tryAgain')} onPress={() => this.setState({ failed: false })} />
        </Empty>
      </Screen>
    );
  }
}
