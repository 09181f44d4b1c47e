import { Component } from 'react';

export default class ErrorBoundary extends Component {
	state = { hasError: false };

	static getDerivedStateFromError() {
		return { hasError: true };
	}

	componentDidCatch(error) {
		this.props.onError(error);
	}

	render() {
		const { renderFallback, children } = this.props;
		return this.state.hasError ? renderFallback(() => this.setState({ hasError: false })) : children;
	}
}
