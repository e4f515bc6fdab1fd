import { Card } from './Card';
import { IconTile } from './Icon';
import { FlexColumn, Row } from './Row';
import { Caption, Typography } from './Typography';

/** A card that explains a state. `children` are its buttons. */
export function MessageCard({ icon, title, message, children }) {
  return (
    <Card>
      <Row>
        <IconTile name={icon} />
        <FlexColumn>
          <Typography variant="bodyStrong">{title}</Typography>
          <Caption>{message}</Caption>
        </FlexColumn>
      </Row>
      {children}
    </Card>
  );
}
