import { Row } from './Row';

// A chip's touch target already leaves room above and below it.
const TIGHT = { rowGap: 0, maxWidth: '100%' };

export const ChipRow = ({ style, ...props }) => <Row wrap {...props} style={[TIGHT, style]} />;
