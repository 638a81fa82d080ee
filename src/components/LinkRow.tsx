import Glyph from './Glyph';
import Row, { type RowProps } from './Row';

/** A row that opens another screen. */
const LinkRow = (props: RowProps) => (
    <Row {...props}>
        <Glyph name="more" ink="muted" />
    </Row>
);

export default LinkRow;
