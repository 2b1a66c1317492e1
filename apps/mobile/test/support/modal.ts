import { Component, createElement } from 'react';
import { Platform, type ModalProps } from 'react-native';

/** Unlike React Native's own mock, it calls `onDismiss` on iOS. */
export class Modal extends Component<ModalProps> {
  override componentDidUpdate(previousProps: ModalProps) {
    const hasClosed = previousProps.visible && !this.props.visible;
    if (hasClosed && Platform.OS === 'ios') this.props.onDismiss?.();
  }

  override render() {
    return this.props.visible ? createElement('Modal', this.props) : null;
  }
}
