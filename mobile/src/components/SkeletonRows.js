import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

export function SkeletonRows({ count = 4, tile = true }) {
  return (
    <Stack>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            {tile && <Skeleton width={52} height={62} radius={14} />}
            <Stack gap="sm" grow>
              <Skeleton width="75%" height={16} />
              <Skeleton width="55%" height={12} />
              <Skeleton width="35%" height={12} />
            </Stack>
            <Skeleton width={56} height={36} />
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
