import ListGroup from './ListGroup.js';
import SectionTitle from './SectionTitle.js';

/** A SectionTitle above a ListGroup. Renders nothing when `children`, the array of rows, is empty. */
export default function ListSection({ children, ...titleProps }) {
	if (children.length === 0) {
		return null;
	}
	return (
		<>
			<SectionTitle {...titleProps} />
			<ListGroup>{children}</ListGroup>
		</>
	);
}
