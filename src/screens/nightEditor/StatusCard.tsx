import type { ReactElement } from 'react';
import Card from '../../components/Card';
import NightHero from '../../components/NightHero';
import Typography from '../../components/Typography';
import { STATUS_MESSAGES } from '../../domain/planning/nights';
import type { NightStatus } from '../../domain/planning/types';

/** The picture and sentence of a status that has no meal fields. */
export default function StatusCard({
  status,
}: {
  status: NightStatus;
}): ReactElement {
  return (
    <Card variant="hero">
      <NightHero meal={{ status, mealName: null, idea: null }} />
      <Typography color="textSecondary" className="p-3.5 text-center">
        {STATUS_MESSAGES[status]}
      </Typography>
    </Card>
  );
}
