import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { Component, type ReactNode } from 'react'
import { i18n } from '../i18n/i18n'
import { EmptyState } from './EmptyState'

interface State {
  hasFailed: boolean
}

/** A screen that throws must not close the app, because a recording may be running. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasFailed: false }

  static getDerivedStateFromError(): State {
    return { hasFailed: true }
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children
    return (
      <EmptyState
        icon={CircleAlert}
        tone="warning"
        title={i18n.t('failure.crashTitle')}
        message={i18n.t('failure.crashMessage')}
        action={{ label: i18n.t('retry'), onPress: () => this.setState({ hasFailed: false }) }}
      />
    )
  }
}
