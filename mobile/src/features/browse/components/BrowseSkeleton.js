import { Skeleton } from '../../../components/Skeleton';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { Stack } from '../../../components/Stack';

export function BrowseSkeleton() {
  return (
    <Stack>
      <Skeleton width="100%" height={330} radius={16} />
      <Skeleton width={120} height={36} radius={20} />
      <SkeletonRows count={3} tile={false} />
    </Stack>
  );
}
