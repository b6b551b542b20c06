import type { ReactElement } from 'react';
import ListGroup from '../../components/ListGroup';
import ListItem from '../../components/ListItem';
import Typography from '../../components/Typography';
import type { Credit } from './credits';

export default function CreditDetails({
  credit,
}: {
  credit: Credit;
}): ReactElement {
  return (
    <>
      <ListGroup>
        {credit.notices.map(({ name, notice }) => (
          <ListItem key={name} title={name} detail={notice} />
        ))}
      </ListGroup>
      <Typography variant="caption" color="textSecondary">
        {credit.terms}
      </Typography>
    </>
  );
}
